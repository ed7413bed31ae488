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

async function listPagedNames (listing, limit, listedLibrary = library) {
  const names = []
  let cursor = null
  do {
    const page = await listItems(listedLibrary, { listing, cursor, limit })
    names.push(...page.items.map(item => item.name))
    cursor = page.nextCursor
  } while (cursor)
  return names
}

async function explainFileQuery (listing) {
  const query = jest.fn(library.database.query)
  await listItems({ ...library, database: { query } }, { listing })
  const [sql, params] = query.mock.lastCall
  return (await library.database.query(`EXPLAIN QUERY PLAN ${sql}`, params)).map(step => step.detail)
}

test('lists directories first, then files in natural name order', async () => {
  expect(await listNames(library, INBOX_DIRECTORY_ID))
    .toEqual(['archive', 'Clients', 'Drafts', 'élan.js', 'old.png', 'Page 2.txt', 'page 10.md', 'zebra.png'])
})

test('sorts by type, then by name', async () => {
  expect((await listNames(library, INBOX_DIRECTORY_ID, { sortKey: 'type', sortDirection: 'asc' })).slice(3))
    .toEqual(['élan.js', 'page 10.md', 'old.png', 'zebra.png', 'Page 2.txt'])
})

describe.each([INBOX, { type: 'category', categoryId: 'recent' }])('small pages of %j', source => {
  test.each(ORDERS)('join into the whole listing by %s %s', async (sortKey, sortDirection) => {
    const listing = { source, sortKey, sortDirection }
    expect(await listPagedNames(listing, 2)).toEqual(await listPagedNames(listing, 100))
  })
})

describe.each([INBOX, ...['images', 'code-and-text', 'recent'].map(categoryId => ({ type: 'category', categoryId }))])('the source %j', source => {
  test.each(ORDERS)('reads files by %s %s from an index, without sorting', async (sortKey, sortDirection) => {
    const plan = await explainFileQuery({ source, sortKey, sortDirection })
    expect(plan.filter(step => !/^(SEARCH files USING INDEX|MERGE|LEFT|RIGHT)/.test(step))).toEqual([])
  })
})

test('the Recent category leaves out a file added 8 days ago', async () => {
  expect(await listPagedNames({ source: { type: 'category', categoryId: 'recent' } }, 2)).toEqual(['élan.js', 'Page 2.txt', 'page 10.md', 'zebra.png'])
})

test('the Recent category pages through a minority of the library', async () => {
  const minorityLibrary = await createTestLibrary()
  for (const name of ['1', '2', '3']) await importTestFile({ ...minorityLibrary, getTime: () => Date.now() - 8 * DAY_MS }, { name })
  for (const name of ['b', 'a']) await importTestFile(minorityLibrary, { name })
  expect(await listPagedNames({ source: { type: 'category', categoryId: 'recent' } }, 1, minorityLibrary)).toEqual(['a', 'b'])
})

test('the Recent category totals leave out a file added 8 days ago', async () => {
  expect(await getListingTotals(library, { source: { type: 'category', categoryId: 'recent' } })).toEqual({ fileCount: 4, sizeBytes: 10 })
})

test.each(ORDERS)('a category that holds few of the files reads only its range, by %s %s', async (sortKey, sortDirection) => {
  const plan = await explainFileQuery({ source: { type: 'category', categoryId: 'large-files' }, sortKey, sortDirection })
  expect(plan[0]).toMatch(/^SEARCH files USING INDEX \w+ \(size_bytes>\?\)/)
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

test.each(ORDERS)('listFileIds follows the order by %s %s', async (sortKey, sortDirection) => {
  const listing = { source: { type: 'category', categoryId: 'recent' }, sortKey, sortDirection }
  expect(await listFileIds(library, { listing })).toEqual((await listItems(library, { listing })).items.map(file => file.id))
})

test('Select all gives the kind, id and size of each item', async () => {
  const listing = { source: INBOX }
  const { items } = await listItems(library, { listing })
  expect(await listSelectableItems(library, { listing })).toEqual(items.map(({ kind, id, sizeBytes }) => ({ kind, id, sizeBytes })))
})

test('Select all leaves out Inbox', async () => {
  expect(await listSelectableItems(library, { listing: { source: { type: 'directory', directoryId: ROOT_DIRECTORY_ID } } })).toEqual([])
})
