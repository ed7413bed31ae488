// Reads a stored subtitle file through the conversion worker.

import { assertSubtitleSize } from './parse-subtitles.js'

async function readLists (conversionWorker, resultId) {
  const lists = { cues: [], maxEndTimes: [], transcriptLines: [], scriptLines: [] }
  let offset = 0
  while (offset !== null) {
    const { batch, nextOffset } = await conversionWorker.run('readSubtitleBatch', { resultId, offset })
    for (const [name, items] of Object.entries(batch)) lists[name].push(...items)
    offset = nextOffset
  }
  return lists
}

// Returns { cueIndex, transcriptLines, scriptLines, hasCjkText, encoding }. `scriptLines` is the text of an
// ASS file, and empty for other formats. Without `encoding` the worker detects it.
export async function loadSubtitles (library, { file, encoding }) {
  assertSubtitleSize(file.sizeBytes)
  const { conversionWorker } = library.platform
  const { resultId, ...summary } = await conversionWorker.run('readSubtitles', { path: library.paths.getFilePath(file), format: file.format, encoding })
  const { cues, maxEndTimes, transcriptLines, scriptLines } = await readLists(conversionWorker, resultId)
  return { ...summary, cueIndex: { cues, maxEndTimes }, transcriptLines, scriptLines }
}
