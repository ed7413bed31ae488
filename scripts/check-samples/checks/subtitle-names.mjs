// Imports each pair of the subtitle-names table, and checks whether and how the subtitle is offered for the video.

import assert from 'node:assert/strict'

import { findVideoForSubtitle } from '#src/core/subtitles/find-video-for-subtitle.js'
import { listSubtitles } from '#src/core/subtitles/list-subtitles.js'
import { createLibraryWithPaths } from '#test/support/create-library-with-paths.js'

async function checkRow (row) {
  const { library, files: [videoFile, subtitleFile] } = await createLibraryWithPaths([row.video_name, row.subtitle_path])
  const subtitles = await listSubtitles(library, { videoFile })
  const offers = subtitles.map(({ file, language, role }) => ({ fileId: file.id, language: language ?? '', flags: role ?? '' }))
  if (row.is_offered !== 'yes') return assert.deepEqual(offers, [])

  assert.deepEqual(offers, [{ fileId: subtitleFile.id, language: row.language, flags: row.flags }])
  assert.deepEqual(await findVideoForSubtitle(library, { subtitleFile }), videoFile)
}

export function listCases ({ readTable }) {
  return readTable('subtitle-names').map(row => ({ name: `${row.video_name} with ${row.subtitle_path}`, run: () => checkRow(row) }))
}
