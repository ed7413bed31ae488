// A test library whose thumbnailer accepts JPEG sources only and copies them, so a test can tell which bytes it was given.

import { createTestLibrary } from './create-test-library.js'

export async function createImageLibrary (platformOptions) {
  const createThumbnail = jest.fn(async ({ sourcePath, outputPath }) => {
    const bytes = library.fileSystem.getBytes(sourcePath)
    if (bytes[0] !== 0xff || bytes[1] !== 0xd8) throw new Error(`createThumbnail: sourcePath ${sourcePath} is not a JPEG`)
    await library.fileSystem.writeBytes(outputPath, bytes)
    return { width: 1800, height: 1200, durationMs: null }
  })
  const library = await createTestLibrary({ thumbnailer: { createThumbnail }, ...platformOptions })
  return { library, createThumbnail }
}
