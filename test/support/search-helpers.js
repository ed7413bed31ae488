// Short ways to index a test library and read its search results.

import { deleteItems } from '#src/core/library/delete-items.js'
import { moveItems } from '#src/core/library/move-items.js'
import { indexPendingFiles } from '#src/core/search/index-pending-files.js'
import { searchContent } from '#src/core/search/search-content.js'
import { searchNames } from '#src/core/search/search-names.js'

import { createTestLibrary, importTestFile } from './create-test-library.js'

export async function indexAllFiles (library) {
  let batchSize
  do batchSize = await indexPendingFiles(library)
  while (batchSize > 0)
}

/** Imports and indexes { name: content }, in order. Returns { library, files }. */
export async function createIndexedLibrary (contentsByName) {
  const library = await createTestLibrary()
  const files = []
  for (const [name, content] of Object.entries(contentsByName)) files.push(await importTestFile(library, { name, content }))
  await indexAllFiles(library)
  return { library, files }
}

const listFileNames = ({ results }) => results.map(({ file }) => file.name)

export const listNameMatches = async (library, query, filters) => listFileNames(await searchNames(library, { query, filters }))
export const listContentMatches = async (library, query, filters) => listFileNames(await searchContent(library, { query, filters }))

export const listHighlights = ({ text, ranges }) => ranges.map(({ start, end }) => text.slice(start, end))

export const buildFillerLines = lineCount => 'lorem ipsum dolor sit amet consectetur\n'.repeat(lineCount)

export function moveFile (library, file, targetDirectoryId) {
  return moveItems({ ...library, isVaultUnlocked: true }, { selection: { fileIds: [file.id], directoryIds: [] }, targetDirectoryId })
}

export const deleteFile = (library, file) => deleteItems(library, { selection: { fileIds: [file.id], directoryIds: [] } })

export const isInDatabaseBytes = ({ platform }, text) => Buffer.from(platform.database.exportBytes()).includes(text)

export async function getIndexState ({ database }, file) {
  const [row] = await database.query('SELECT index_state FROM files WHERE id = ?', [file.id])
  return row.index_state
}
