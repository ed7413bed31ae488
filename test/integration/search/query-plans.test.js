import { INBOX_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { listRecentFiles } from '#src/core/search/list-recent-files.js'
import { searchContent } from '#src/core/search/search-content.js'
import { searchNames } from '#src/core/search/search-names.js'
import { createIndexedLibrary } from '#test/support/search-helpers.js'

async function listPlanSteps (readPage, filters) {
  const { library } = await createIndexedLibrary({ 'low tide.txt': 'tide' })
  const querySpy = jest.spyOn(library.database, 'query')
  await readPage(library, { query: 'tide', filters })
  const plans = await Promise.all(querySpy.mock.calls.map(([sql, params]) => library.platform.database.query(`EXPLAIN QUERY PLAN ${sql}`, params)))
  return plans.flat().map(({ detail }) => detail)
}

describe.each(Object.entries({ listRecentFiles, searchNames, searchContent }))('%s', (_, readPage) => {
  test.each([{}, { typeGroup: 'text' }, { directoryId: INBOX_DIRECTORY_ID }, { dateRangeId: 'week' }])('scans no table with the filters %j', async filters => {
    const steps = await listPlanSteps(readPage, filters)
    expect(steps.filter(step => /^SCAN (files|directories|search_chunks)|AUTOMATIC/.test(step))).toEqual([])
  })
})

test('the recent files of a directory come from its index in date order', async () => {
  expect((await listPlanSteps(listRecentFiles, { directoryId: INBOX_DIRECTORY_ID })).join()).toContain('directory_files_by_created_at')
})
