import { VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { eraseDeletedTokens } from '#src/core/search/erase-deleted-tokens.js'
import { importTestFile } from '#test/support/create-test-library.js'
import { createIndexedLibrary, deleteFile, indexAllFiles, isInDatabaseBytes, listContentMatches, moveFile } from '#test/support/search-helpers.js'

const buildDistinctWords = (wordCount, suffix) => Array.from({ length: wordCount }, (_, index) => `${index.toString(36)}${suffix}`).join(' ')

let library
let files
beforeEach(async () => {
  ({ library, files } = await createIndexedLibrary({
    // More tokens than secure-delete takes.
    'large.txt': `${buildDistinctWords(2000, 'aaaaaaaa')} zyzzyva`,
    'small.txt': 'quixotic',
    'kept.txt': 'harbour'
  }))
})

test('a large deleted file stops matching at once', async () => {
  await deleteFile(library, files[0])
  expect(await listContentMatches(library, 'zyzzyva')).toEqual([])
})

test('erases the tokens that a large deletion left, over several merge steps', async () => {
  await importTestFile(library, { name: 'other.txt', content: buildDistinctWords(15_000, 'b'.repeat(30)) })
  await indexAllFiles(library)
  await deleteFile(library, files[0])
  expect(isInDatabaseBytes(library, 'zzyva')).toBe(true)
  await eraseDeletedTokens(library)
  expect(isInDatabaseBytes(library, 'zzyva')).toBe(false)
})

test('keeps the other files searchable', async () => {
  await deleteFile(library, files[0])
  await eraseDeletedTokens(library)
  expect(await listContentMatches(library, 'harbour')).toEqual(['kept.txt'])
})

test('turns secure-delete on again', async () => {
  await deleteFile(library, files[0])
  await eraseDeletedTokens(library)
  await deleteFile(library, files[1])
  expect(isInDatabaseBytes(library, 'xotic')).toBe(false)
})

test('a large file\'s tokens are gone when its move to the vault returns', async () => {
  await moveFile(library, files[0], VAULT_DIRECTORY_ID)
  expect(isInDatabaseBytes(library, 'zzyva')).toBe(false)
})
