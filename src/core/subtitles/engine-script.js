// ASS keeps its styling by being drawn by the media engine, which reads an adjusted UTF-8 copy.

import { writeDerivedFile } from '#src/core/library/derived-files.js'

import { adjustAss } from './adjust-ass.js'

// Hangul, kana and Han.
const CJK_PATTERN = /[\u1100-\u11FF\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/

// libVLC on iOS finds no font for CJK text and draws boxes, so the app draws such a script itself.
export function isDrawnByEngine ({ cues, script }, os) {
  return script !== null && !(os === 'ios' && cues.some(cue => CJK_PATTERN.test(cue.text)))
}

// Returns the copy's path. The engine loads a path once, so each combination of settings has its own.
export async function writeEngineScript (library, { file, script, encoding, delayMs, textScale }) {
  const outputPath = library.paths.getDerivedPath(file, `subtitles_${encoding.replace(/\W/g, '')}_${delayMs}_${Math.round(textScale * 100)}.ass`)
  // Without the BOM libVLC falls back to a legacy code page.
  const bytes = new TextEncoder().encode(`\uFEFF${adjustAss(script, { delayMs, textScale })}`)
  await writeDerivedFile(library, {
    file,
    outputPath,
    write: temporaryPath => library.fileSystem.writeBytes(temporaryPath, bytes)
  })
  return outputPath
}
