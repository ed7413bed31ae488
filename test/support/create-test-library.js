// An open library on stand-ins, and short ways to fill and read it.

import { createDirectory } from '#src/core/library/create-directory.js'
import { createLibrary } from '#src/core/library/create-library.js'
import { getFile } from '#src/core/library/get-items.js'
import { importFiles } from '#src/core/library/import-files.js'
import { listItems } from '#src/core/library/list-items.js'
import { openLibrary } from '#src/core/library/open-library.js'
import { INBOX_DIRECTORY_ID, ROOT_DIRECTORY_ID } from '#src/core/library/system-directories.js'

import { createTestPlatform } from './create-test-platform.js'

/** Opens a library on an existing platform, as the next launch of the app does. */
export async function launchLibrary (platform) {
  const library = createLibrary(platform)
  await openLibrary(library)
  return library
}

/** `platformOptions` are { os } and members that replace those of the platform. */
export async function createTestLibrary (platformOptions) {
  return launchLibrary(await createTestPlatform(platformOptions))
}

export function createTestSource (library, { name, content = name }) {
  const bytes = new Uint8Array(Buffer.from(content))
  return { name, sizeBytes: bytes.length, writeTo: path => library.fileSystem.writeBytes(path, bytes) }
}

/** `content` is a string or bytes, and defaults to the name. */
export async function importTestFile (library, { name, content, directoryId = INBOX_DIRECTORY_ID }) {
  const sources = [createTestSource(library, { name, content })]
  const { fileIds, failures } = await importFiles(library, { sources, targetDirectoryId: directoryId, importedFrom: 'picker' })
  if (failures.length > 0) throw new Error(`importTestFile: ${name} failed with ${failures[0].code}`)
  return getFile({ ...library, isVaultUnlocked: true }, { fileId: fileIds[0] })
}

export function createTestDirectory (library, name, parentId = ROOT_DIRECTORY_ID) {
  return createDirectory(library, { parentId, name })
}

export async function listDirectoryItems (library, directoryId, order = { sortKey: 'name', sortDirection: 'asc' }) {
  const { items } = await listItems(library, { listing: { source: { type: 'directory', directoryId }, ...order }, limit: 100_000 })
  return items
}

export async function listNames (library, directoryId, order) {
  return (await listDirectoryItems(library, directoryId, order)).map(item => item.name)
}

export function readText (library, file) {
  return Buffer.from(library.fileSystem.getBytes(library.paths.getFilePath(file))).toString()
}

/** Returns { name: content }, where the content of a directory is such an object too. */
export async function readTree (library, directoryId) {
  const tree = {}
  for (const item of await listDirectoryItems(library, directoryId)) {
    tree[item.name] = item.kind === 'file' ? readText(library, item) : await readTree(library, item.id)
  }
  return tree
}
