// The path at which ImageView can display an image file: the file itself, or a cached conversion.

import { writeDerivedFile } from '#src/core/library/derived-files.js'
import { updateFileMetadata } from '#src/core/library/update-file-metadata.js'

import { convertImage, isConvertedFormat } from './convert-image.js'
import { createTaskQueue } from './task-queue.js'

// Within the texture size of every supported phone.
export const MAX_DISPLAY_SIZE_PX = 4096
const SVG_DISPLAY_SIZE_PX = 3072

// One conversion at a time, since each can hold hundreds of megabytes.
const conversionQueue = createTaskQueue({ concurrency: 1 })

export async function prepareDisplayImage (library, { file }) {
  if (!isConvertedFormat(file.format)) return library.paths.getFilePath(file)
  const isSvg = file.format === 'svg'
  const outputPath = library.paths.getDerivedPath(file, isSvg ? 'display.png' : 'display.jpg')
  if (await library.fileSystem.exists(outputPath)) return outputPath

  const maxSizePx = isSvg ? SVG_DISPLAY_SIZE_PX : MAX_DISPLAY_SIZE_PX
  const write = temporaryPath => convertImage(library, { file, outputPath: temporaryPath, maxSizePx })
  const size = await writeDerivedFile(library, { file, outputPath, write })
  await updateFileMetadata(library, { fileId: file.id, ...size })
  return outputPath
}

// listener receives { value: path } or { error }. Returns a function that cancels the request.
export function requestDisplayImage (library, { file, listener }) {
  return conversionQueue.enqueue(library.paths.getFilePath(file), () => prepareDisplayImage(library, { file }), listener)
}
