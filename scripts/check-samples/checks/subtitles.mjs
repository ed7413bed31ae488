// Imports each subtitle sample, then decodes and parses it as the player does.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'

import { loadSubtitles } from '#src/core/subtitles/load-subtitles.js'
import { createTestLibrary, importTestFile } from '#test/support/create-test-library.js'

async function checkSample ({ name, path, expected }) {
  const library = await createTestLibrary()
  const file = await importTestFile(library, { name, content: readFileSync(path) })
  if (expected.parse_failure) return assert.rejects(loadSubtitles(library, { file }), { code: 'SUBTITLE_PARSE_FAILED' })

  const { cues } = (await loadSubtitles(library, { file })).cueIndex
  assert.equal(cues.length, expected.cue_count)
  if ('first_cue_start_ms' in expected) assert.equal(cues[0].startMs, expected.first_cue_start_ms)
  assert.ok(cues.some(cue => cue.text.includes(expected.expected_text)), `no cue contains ${JSON.stringify(expected.expected_text)}`)
}

export function listCases ({ readSamples }) {
  return readSamples('subtitles').map(sample => ({ name: sample.name, run: () => checkSample(sample) }))
}
