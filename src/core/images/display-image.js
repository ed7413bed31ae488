// The cached conversion through which ImageView displays a RAW, TIFF, HDR or SVG file.

import { listTiffPages } from '#src/core/formats/tiff-ifds.js'
import { writeDerivedFile } from '#src/core/library/derived-files.js'
import { getFile } from '#src/core/library/get-items.js'
import { updateFileMetadata } from '#src/core/library/update-file-metadata.js'

import { convertImage } from './convert-image.js'
import { createFileSource } from './file-source.js'
import { createTaskQueue } from './task-queue.js'

// Within the texture size of every supported phone.
export const MAX_DISPLAY_SIZE_PX = 4096
const SVG_DISPLAY_SIZE_PX = 3072

// One conversion at a time, since each can hold hundreds of megabytes.
const conversionQueue = createTaskQueue({ concurrency: 1 })

export async function prepareDisplayImage (library, { file, pageIndex = 0 }) {
  const isSvg = file.format === 'svg'
  const outputPath = library.paths.getDerivedPath(file, `display-${pageIndex}.${isSvg ? 'png' : 'jpg'}`)
  if (await library.fileSystem.exists(outputPath)) return outputPath

  const maxSizePx = isSvg ? SVG_DISPLAY_SIZE_PX : MAX_DISPLAY_SIZE_PX
  const write = temporaryPath => convertImage(library, { file, pageIndex, outputPath: temporaryPath, maxSizePx })
  const size = await writeDerivedFile(library, { file, outputPath, write })
  if (pageIndex === 0) await updateFileMetadata(library, { fileId: file.id, ...size })
  return outputPath
}

// listener receives { value: path } or { error }. Returns a function that cancels the request.
export function requestDisplayImage (library, { file, pageIndex, listener }) {
  return conversionQueue.enqueue(`${file.relativePath}:${pageIndex}`, () => prepareDisplayImage(library, { file, pageIndex }), listener)
}

export async function getTiffPageCount (library, { fileId }) {
  const file = await getFile(library, { fileId })
  return file ? (await listTiffPages(createFileSource(library, file))).length : 0
}
