// For each row of search-queries.tsv: the file appears in the expected result group, and in no other.

import assert from 'node:assert/strict'

import { findResultGroups } from '../find-result-groups.mjs'

export function listCases ({ readTable }) {
  return readTable('search-queries').map(row => ({
    name: `"${row.query}" in ${row.file_name} (${row.content})`,
    async run () {
      const groups = await findResultGroups({ name: row.file_name, content: row.content }, row.query)
      assert.deepEqual(groups, row.expected_group === 'none' ? [] : [row.expected_group])
    }
  }))
}
