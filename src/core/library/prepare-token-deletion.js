// Spares a large deletion or vault move the slow secure-delete of its first names. The triggers of schema/search.js
// would turn it off part of the way through, and the index is then merged anyway.

import { MAX_SECURE_DELETE_LENGTH } from '#src/core/database/schema/search.js'

import { withSelection } from './selection-sql.js'

/** The statement precedes, in one transaction, the one that takes the selected files out of the search index. */
export function buildTokenDeletionPreparation (selection) {
  return withSelection(selection, `
    UPDATE search_deletions SET token_length = token_length + ${MAX_SECURE_DELETE_LENGTH + 1}
    WHERE token_length + (SELECT total(length(name_tokens)) FROM non_vault_files WHERE id IN selected_files) > ${MAX_SECURE_DELETE_LENGTH}`)
}
