import { renameItem } from '#src/core/library/rename-item.js'
import { listRecentFiles } from '#src/core/search/list-recent-files.js'
import { searchNames } from '#src/core/search/search-names.js'
import { createTestDirectory, createTestLibrary, importTestFile } from '#test/support/create-test-library.js'
import { deleteFile, listNameMatches, moveFile } from '#test/support/search-helpers.js'

const DAY_MS = 24 * 60 * 60 * 1000

let library
beforeEach(async () => { library = await createTestLibrary() })

async function importNames (names) {
  for (const name of names) await importTestFile(library, { name })
}

test.each([
  ['Résumé_final.txt', 'RESUME'],
  ['Résumé_final.txt', 'final res'],
  ['AnnualReport2026.txt', 'report'],
  ['IMG_4417.jpg', 'img_44'],
  ['IMG_4417.jpg', '.jpg'],
  ['季度财务报告.pdf', '报告'],
  ['c++ notes.md', 'c++']
])('finds %s by "%s" before it is indexed', async (name, query) => {
  await importNames([name, 'catalogue.txt'])
  expect(await listNameMatches(library, query)).toEqual([name])
})

test('ranks the exact name first, then leading matches, then the others by recency', async () => {
  await importNames(['Report.pdf', 'old report.pdf', 'reports.pdf', 'report 2026.pdf', 'new report.pdf'])
  expect(await listNameMatches(library, 'report')).toEqual(['Report.pdf', 'report 2026.pdf', 'reports.pdf', 'new report.pdf', 'old report.pdf'])
})

test('pages through every match once', async () => {
  const names = Array.from({ length: 130 }, (_, index) => index % 2 ? `scan ${index}.png` : `page scan ${index}.png`)
  await importNames(names)
  const foundNames = []
  for (let offset = 0; offset !== null;) {
    const page = await searchNames(library, { query: 'scan', offset })
    foundNames.push(...page.results.map(({ file }) => file.name))
    offset = page.nextOffset
  }
  expect(foundNames.sort()).toEqual(names.sort())
})

test('stops counting at 100 matches', async () => {
  await importNames(Array.from({ length: 101 }, (_, index) => `scan ${index}.png`))
  expect(await searchNames(library, { query: 'scan' })).toMatchObject({ matchCount: 100, isCountExact: false })
})

test('finds a renamed file by its new name only', async () => {
  const file = await importTestFile(library, { name: 'my draft.txt' })
  await renameItem(library, { kind: 'file', id: file.id, name: 'my final.txt' })
  expect([await listNameMatches(library, 'draft'), await listNameMatches(library, 'final')]).toEqual([[], ['my final.txt']])
})

test('does not find a deleted file', async () => {
  const file = await importTestFile(library, { name: 'my draft.txt' })
  await deleteFile(library, file)
  expect(await listNameMatches(library, 'draft')).toEqual([])
})

test('shows the directory path of a moved file', async () => {
  const finance = await createTestDirectory(library, 'Finance', (await createTestDirectory(library, 'Work')).id)
  await moveFile(library, await importTestFile(library, { name: 'budget.txt' }), finance.id)
  expect((await searchNames(library, { query: 'budget' })).results[0].directoryPath).toBe('Work / Finance')
})

test('filters by type group', async () => {
  await importNames(['fjord.jpg', 'fjord.txt', 'the fjord.txt'])
  expect(await listNameMatches(library, 'fjord', { typeGroup: 'image' })).toEqual(['fjord.jpg'])
})

test('filters by a directory with its descendants', async () => {
  const work = await createTestDirectory(library, 'Work')
  await importTestFile(library, { name: 'plan a.txt', directoryId: (await createTestDirectory(library, 'Notes', work.id)).id })
  await importNames(['plan b.txt'])
  expect(await listNameMatches(library, 'plan', { directoryId: work.id })).toEqual(['plan a.txt'])
})

test.each([
  ['week', ['plan 2.txt']],
  ['year', ['plan 2.txt', 'plan 40.txt']],
  ['older', ['plan 400.txt']]
])('filters by the date range "%s"', async (dateRangeId, expected) => {
  for (const ageInDays of [2, 40, 400]) {
    await importTestFile({ ...library, getTime: () => Date.now() - ageInDays * DAY_MS }, { name: `plan ${ageInDays}.txt` })
  }
  expect(await listNameMatches(library, 'plan', { dateRangeId })).toEqual(expected)
})

test('lists recent files newest first', async () => {
  await importNames(['b.txt', 'c.txt', 'a.txt'])
  expect((await listRecentFiles(library, {})).results.map(({ file }) => file.name)).toEqual(['a.txt', 'c.txt', 'b.txt'])
})
