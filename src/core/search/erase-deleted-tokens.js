// Finishes erasing the tokens of a deletion that was too large for secure-delete. A plain FTS5 delete only
// adds markers; the tokens leave the database when the index is merged into one segment.

import { FTS_TABLE_NAMES, MAX_SECURE_DELETE_LENGTH } from '#src/core/database/schema/search.js'

const PAGES_PER_TRANSACTION = 100

async function getChangeCount (database) {
  const [row] = await database.query('SELECT total_changes() AS change_count')
  return row.change_count
}

// FTS5's incremental optimize: a negative page count starts it, and a step that counts as one change had no work.
async function mergeSegments (database, tableName) {
  for (let pageCount = -PAGES_PER_TRANSACTION; ; pageCount = PAGES_PER_TRANSACTION) {
    const previousChangeCount = await getChangeCount(database)
    await database.executeBatch([{ sql: `INSERT INTO ${tableName} (${tableName}, rank) VALUES ('merge', ?)`, params: [pageCount] }])
    if (await getChangeCount(database) - previousChangeCount < 2) return
  }
}

export async function eraseDeletedTokens ({ database }) {
  const [{ token_length: tokenLength }] = await database.query('SELECT token_length FROM search_deletions')
  if (tokenLength === 0) return
  if (tokenLength > MAX_SECURE_DELETE_LENGTH) {
    for (const tableName of FTS_TABLE_NAMES) await mergeSegments(database, tableName)
  }
  // After a deletion during the merge the length differs, and the next call merges again.
  await database.executeBatch([{ sql: 'UPDATE search_deletions SET token_length = 0 WHERE token_length = ?', params: [tokenLength] }])
}
