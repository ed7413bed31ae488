// What the video player reads before it starts, and the position that it writes back.

import { getFile } from '#src/core/library/get-items.js'
import { updateFileMetadata } from '#src/core/library/update-file-metadata.js'

import { readTags } from './read-tags.js'
import { getResumePositionMs } from './resume-position.js'
import { getTrackChoices } from './track-choices.js'

// The position is read again here, because saving it does not refresh cached file records.
export async function getVideoState (library, { videoFile, previousChoices }) {
  const storedFile = await getFile(library, { fileId: videoFile.id })
  return {
    resumePositionMs: getResumePositionMs(storedFile ?? videoFile),
    trackChoices: await getTrackChoices(library, { videoFile, previousChoices })
  }
}

export function saveVideoPosition (library, { fileId, positionMs, durationMs }) {
  return updateFileMetadata(library, { fileId, positionMs: getResumePositionMs({ positionMs, durationMs }), durationMs: Math.round(durationMs) })
}

// The container's default and forced flags, which libVLC does not report. Rejects for a container without a tag reader.
export async function readTagTracks (library, { videoFile }) {
  const { sizeBytes, mimeType } = videoFile
  return (await readTags(library.fileSystem, { path: library.paths.getFilePath(videoFile), sizeBytes, mimeType })).tracks
}
