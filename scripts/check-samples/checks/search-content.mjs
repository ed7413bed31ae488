// Each document, text and subtitle sample is found by its expected_text. One that cannot be read is found by name.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'

import { findResultGroups } from '../find-result-groups.mjs'

export function listCases ({ readSamples }) {
  return ['documents', 'text', 'subtitles'].flatMap(sampleType => readSamples(sampleType)).map(({ name, path, expected }) => ({
    name,
    async run () {
      const isReadable = !(expected.encrypted || expected.password || expected.parse_failure)
      const [query, expectedGroup] = isReadable ? [expected.expected_text, 'content'] : [name, 'name']
      const groups = await findResultGroups({ name, content: readFileSync(path) }, query)
      assert.ok(groups.includes(expectedGroup), `query "${query}" has no ${expectedGroup} match`)
    }
  }))
}
