import { listFileIds, listItems, listSelectableItems } from '#src/core/library/list-items.js'
import { INBOX_DIRECTORY_ID, ROOT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { getListingTotals } from '#src/core/library/totals.js'
import { createTestDirectory, createTestLibrary, importTestFile, listNames } from '#test/support/create-test-library.js'

const DAY_MS = 24 * 60 * 60 * 1000
const INBOX = { type: 'directory', directoryId: INBOX_DIRECTORY_ID }
const ORDERS = ['name', 'createdAt', 'modifiedAt', 'size', 'type'].flatMap(sortKey => [[sortKey, 'asc'], [sortKey, 'desc']])

let library
beforeAll(async () => {
  library = await createTestLibrary()
  for (const name of ['Drafts', 'archive', 'Clients']) await createTestDirectory(library, name, INBOX_DIRECTORY_ID)
  await importTestFile({ ...library, getTime: () => Date.now() - 8 * DAY_MS }, { name: 'old.png', content: 'xx' })
  for (const [name, content] of [['page 10.md', 'x'], ['Page 2.txt', 'xxxx'], ['élan.js', 'xx'], ['zebra.png', 'xxx']]) {
    await importTestFile(library, { name, content })
  }
})

async function listPagedNames (listing, limit) {
  const names = []
  let cursor = null
  do {
    const page = await listItems(library, { listing, cursor, limit })
    names.push(...page.items.map(item => item.name))
    cursor = page.nextCursor
  } while (cursor)
  return names
}

test('lists directories first, then files in natural name order', async () => {
  expect(await listNames(library, INBOX_DIRECTORY_ID))
    .toEqual(['archive', 'Clients', 'Drafts', 'élan.js', 'old.png', 'Page 2.txt', 'page 10.md', 'zebra.png'])
})

test('sorts by type, then by name', async () => {
  expect((await listNames(library, INBOX_DIRECTORY_ID, { sortKey: 'type', sortDirection: 'asc' })).slice(3))
    .toEqual(['élan.js', 'page 10.md', 'old.png', 'zebra.png', 'Page 2.txt'])
})

test.each(ORDERS)('small pages by %s %s join into the whole listing', async (sortKey, sortDirection) => {
  const listing = { source: INBOX, sortKey, sortDirection }
  expect(await listPagedNames(listing, 2)).toEqual(await listPagedNames(listing, 100))
})

describe.each([INBOX, ...['images', 'code-and-text'].map(categoryId => ({ type: 'category', categoryId }))])('the source %j', source => {
  test.each(ORDERS)('reads files by %s %s from an index, without sorting', async (sortKey, sortDirection) => {
    const query = jest.fn(library.database.query)
    await listItems({ ...library, database: { query } }, { listing: { source, sortKey, sortDirection } })
    const [sql, params] = query.mock.lastCall
    const plan = await library.database.query(`EXPLAIN QUERY PLAN ${sql}`, params)
    expect(plan.map(step => step.detail).filter(detail => !/^(SEARCH files USING INDEX|MERGE|LEFT|RIGHT)/.test(detail))).toEqual([])
  })
})

test('the Recent category leaves out a file added 8 days ago', async () => {
  expect(await listPagedNames({ source: { type: 'category', categoryId: 'recent' } }, 2)).toEqual(['élan.js', 'Page 2.txt', 'page 10.md', 'zebra.png'])
})

test('the Code & Text category totals both type groups', async () => {
  expect(await getListingTotals(library, { source: { type: 'category', categoryId: 'code-and-text' } })).toEqual({ fileCount: 3, sizeBytes: 7 })
})

test('a subtree lists the files of descendants', async () => {
  expect(await listPagedNames({ source: { type: 'subtree', directoryId: ROOT_DIRECTORY_ID } }, 2)).toHaveLength(5)
})

test('listFileIds keeps one type group', async () => {
  expect(await listFileIds(library, { listing: { source: INBOX }, typeGroup: 'image' })).toHaveLength(2)
})

test('Select all leaves out Inbox', async () => {
  expect(await listSelectableItems(library, { listing: { source: { type: 'directory', directoryId: ROOT_DIRECTORY_ID } } })).toEqual([])
})
