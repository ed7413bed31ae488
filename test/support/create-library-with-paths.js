// A test library with a file at each of the given relative paths.

import { createTestDirectory, createTestLibrary, importTestFile } from './create-test-library.js'

// Returns { library, files }, with the files in the order of `paths`.
export async function createLibraryWithPaths (paths) {
  const library = await createTestLibrary()
  const directoryIds = new Map([['', (await createTestDirectory(library, 'Films')).id]])
  const files = []
  for (const path of paths) {
    const segments = path.split('/')
    const name = segments.pop()
    let directoryPath = ''
    for (const segment of segments) {
      const parentId = directoryIds.get(directoryPath)
      directoryPath += `/${segment}`
      if (!directoryIds.has(directoryPath)) directoryIds.set(directoryPath, (await createTestDirectory(library, segment, parentId)).id)
    }
    files.push(await importTestFile(library, { name, directoryId: directoryIds.get(directoryPath) }))
  }
  return { library, files }
}
