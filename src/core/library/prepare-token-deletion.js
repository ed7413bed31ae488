// Spares a large deletion or vault move the slow secure-delete of its first names. The triggers of schema/search.js
// would turn it off part of the way through, and the index is then merged anyway.

import { MAX_SECURE_DELETE_LENGTH } from '#src/core/database/schema/search.js'

/** For the files in a journal table. The statement precedes, in one transaction, the one that takes them out of the search index. */
export function buildTokenDeletionPreparation (journalTableName) {
  const tokenLength = `SELECT total(length(name_tokens)) FROM non_vault_files WHERE id IN (SELECT file_id FROM ${journalTableName})`
  return {
    sql: `UPDATE search_deletions SET token_length = token_length + ${MAX_SECURE_DELETE_LENGTH + 1}
      WHERE token_length + (${tokenLength}) > ${MAX_SECURE_DELETE_LENGTH}`
  }
}
