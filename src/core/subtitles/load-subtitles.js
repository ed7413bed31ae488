// Reads a stored subtitle file through the conversion worker.

import { assertSubtitleSize } from './parse-subtitles.js'

// Returns { cueIndex, transcriptLines, scriptLines, hasCjkText, encoding }. `scriptLines` is the text of an
// ASS file, and empty for other formats. Without `encoding` the worker detects it.
export async function loadSubtitles (library, { file, encoding }) {
  assertSubtitleSize(file.sizeBytes)
  return library.platform.conversionWorker.run('readSubtitles', { path: library.paths.getFilePath(file), format: file.format, encoding })
}
