// Writes the thumbnail JPEG of an image, a video, a PDF or an audio file's cover art.

import { convertImage, isConvertedFormat } from '#src/core/images/convert-image.js'
import { withStagingDirectory } from '#src/core/library/staging.js'
import { readTags } from '#src/core/player/read-tags.js'

// A grid cell is about 340 px wide and crops the long side.
const THUMBNAIL_SIZE_PX = 512

export function hasThumbnailSource (file) {
  return file.sizeBytes > 0 && (['image', 'video', 'audio'].includes(file.typeGroup) || file.format === 'pdf')
}

function createThumbnail (library, request) {
  return library.platform.thumbnailer.createThumbnail({ ...request, maxSizePx: THUMBNAIL_SIZE_PX })
}

// The thumbnailer takes a path, so a decoded or embedded image is staged as a file first.
function renderStagedImage (library, { file, outputPath, writeImage }) {
  return withStagingDirectory(library, file, async stagingDirectory => {
    const sourcePath = `${stagingDirectory}/source.jpg`
    const result = await writeImage(sourcePath)
    await createThumbnail(library, { sourcePath, kind: 'image', outputPath })
    return result
  })
}

async function renderCoverArt (library, { file, outputPath, onMetadata }) {
  const { sizeBytes, mimeType } = file
  const { picture, durationMs } = await readTags(library.fileSystem, { path: library.paths.getFilePath(file), sizeBytes, mimeType })
  onMetadata({ durationMs })
  if (!picture) throw new Error(`renderCoverArt: file ${file.id} has no embedded picture`)
  const writeImage = path => library.fileSystem.writeBytes(path, picture.bytes)
  await renderStagedImage(library, { file, outputPath, writeImage })
}

// onMetadata receives what is learned of width, height and durationMs, even when there is no thumbnail in the end.
export async function renderThumbnail (library, { file, outputPath, onMetadata }) {
  const sourcePath = library.paths.getFilePath(file)
  if (file.typeGroup === 'audio') {
    await renderCoverArt(library, { file, outputPath, onMetadata })
  } else if (isConvertedFormat(file.format)) {
    const writeImage = path => convertImage(library, { file, outputPath: path, maxSizePx: THUMBNAIL_SIZE_PX })
    onMetadata(await renderStagedImage(library, { file, outputPath, writeImage }))
  } else if (file.format === 'pdf') {
    await createThumbnail(library, { sourcePath, kind: 'pdf', outputPath })
  } else {
    onMetadata(await createThumbnail(library, { sourcePath, kind: file.typeGroup, outputPath }))
  }
}
