// ASS keeps its styling by being drawn by the media engine, which reads an adjusted UTF-8 copy.

import { writeDerivedFile } from '#src/core/library/derived-files.js'
import { forEachInSlices } from '#src/core/utilities/for-each-in-slices.js'
import { splitIntoBatches } from '#src/core/utilities/split-into-batches.js'

import { adjustAss } from './adjust-ass.js'

const LINES_PER_BATCH = 200

// libVLC on iOS finds no font for CJK text and draws boxes, so the app draws such a script itself.
export function isDrawnByEngine ({ scriptLines, hasCjkText }, os) {
  return scriptLines.length > 0 && !(os === 'ios' && hasCjkText)
}

function concatBytes (chunks) {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0))
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

async function encodeScript (scriptLines, adjustments) {
  const encoder = new TextEncoder()
  // Without the BOM libVLC falls back to a legacy code page.
  const chunks = [encoder.encode('\uFEFF')]
  await forEachInSlices(splitIntoBatches(scriptLines, LINES_PER_BATCH), lines => {
    chunks.push(encoder.encode(adjustAss(`${lines.join('\n')}\n`, adjustments)))
  })
  return concatBytes(chunks)
}

// `content` is the result of loadSubtitles. Returns the copy's path: the engine loads a path once, so each combination of settings has its own.
export async function writeEngineScript (library, { file, content, delayMs, textScale }) {
  const outputPath = library.paths.getDerivedPath(file, `subtitles_${content.encoding.replace(/\W/g, '')}_${delayMs}_${Math.round(textScale * 100)}.ass`)
  const bytes = await encodeScript(content.scriptLines, { delayMs, textScale })
  await writeDerivedFile(library, {
    file,
    outputPath,
    write: temporaryPath => library.fileSystem.writeBytes(temporaryPath, bytes)
  })
  return outputPath
}
