import { findActiveCues } from '#src/core/subtitles/cue-index.js'
import { isDrawnByEngine, writeEngineScript } from '#src/core/subtitles/engine-script.js'
import { loadSubtitles } from '#src/core/subtitles/load-subtitles.js'
import { MAX_SUBTITLE_BYTES } from '#src/core/subtitles/parse-subtitles.js'
import { createTestLibrary, importTestFile } from '#test/support/create-test-library.js'
import { createAssScript, createSrt } from '#test/support/subtitle-fixtures.js'

async function loadFile (name, text) {
  const library = await createTestLibrary()
  const file = await importTestFile(library, { name, content: text })
  return { library, file, content: await loadSubtitles(library, { file }) }
}

test('returns a cue index and a transcript that survive the worker\'s JSON bridge', async () => {
  const { content } = await loadFile('Film.srt', createSrt([[1000, 2000, 'First'], [3000, 4000, 'Last']]))
  expect(findActiveCues(content.cueIndex, 3500)).toMatchObject([{ text: 'Last' }])
  expect(content.transcriptLines.at(-1).untilMs).toBeGreaterThan(4000)
})

test('refuses a file above the size limit', async () => {
  const file = { sizeBytes: MAX_SUBTITLE_BYTES + 1 }
  await expect(loadSubtitles(await createTestLibrary(), { file })).rejects.toMatchObject({ userMessage: 'Subtitle files can be up to 10 MB.' })
})

test('writes every line of a long script into the engine\'s copy, after a BOM', async () => {
  const createScript = times => `${createAssScript('Hello').split('Comment:')[0]}${`Dialogue: 0,${times},Default,,0,0,0,,Déjà\n`.repeat(2500)}`
  const { library, file, content } = await loadFile('Film.ass', createScript('0:00:01.00,0:00:02.00'))
  const path = await writeEngineScript(library, { file, content, delayMs: 100, textScale: 1 })
  expect(Buffer.from(library.fileSystem.getBytes(path)).toString()).toBe(`\uFEFF${createScript('0:00:01.10,0:00:02.10')}\n`)
})

test.each([['Hello', 'ios', true], ['こんにちは', 'android', true], ['こんにちは', 'ios', false], ['안녕', 'ios', false]])('isDrawnByEngine for ASS with %s on %s is %s', async (text, os, expected) => {
  expect(isDrawnByEngine((await loadFile('Film.ass', createAssScript(text))).content, os)).toBe(expected)
})
