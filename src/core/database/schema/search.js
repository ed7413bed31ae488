// The search index: three FTS5 tables, and the rows that their tokens come from.
//   search_name_index   one row for each file outside the vault
//   search_text_index   one row for each indexed file, so that a query's terms may lie anywhere in it
//   search_chunk_index  one row for each chunk of a file that has several, to locate the hit

// A chunk's id is files.row_id * CHUNK_ID_STRIDE + its index, so a file's chunks are one range of ids.
export const CHUNK_ID_STRIDE = 1024
export const FTS_TABLE_NAMES = ['search_name_index', 'search_text_index', 'search_chunk_index']
export const IS_INDEXABLE = "type_group IN ('document', 'text', 'code')"

// secure-delete erases a token at once, but is about 50 times slower than a plain delete. Once this many characters
// of tokens are deleted it turns off, and erase-deleted-tokens.js merges the index instead.
export const MAX_SECURE_DELETE_LENGTH = 16_000

const listSecureDeleteSettings = isEnabled =>
  FTS_TABLE_NAMES.map(tableName => `INSERT INTO ${tableName} (${tableName}, rank) VALUES ('secure-delete', ${Number(isEnabled)})`)

// Tokens arrive folded and split, so the ascii tokenizer only has to find the separators.
// A contentless table needs a row's tokens to delete it, which is why the tables below keep them.
const createFtsTable = (tableName, prefixLengths) => `CREATE VIRTUAL TABLE ${tableName} USING fts5 (
  tokens, content = '', tokenize = 'ascii', detail = 'none', columnsize = 0, prefix = '${prefixLengths}'
)`

const tables = [
  createFtsTable('search_name_index', '1 2 3 4'),
  createFtsTable('search_text_index', '1 2 3 4'),
  createFtsTable('search_chunk_index', '2 3'),
  ...listSecureDeleteSettings(true),
  'CREATE TABLE search_texts (file_row_id INTEGER PRIMARY KEY, tokens TEXT NOT NULL)',
  // anchors is JSON: [[offset, position]]. tokens is NULL when the chunk is its file's only one.
  'CREATE TABLE search_chunks (id INTEGER PRIMARY KEY, anchors TEXT NOT NULL, text TEXT NOT NULL, tokens TEXT)',
  // A row exists while a file is being indexed, and survives a crash.
  'CREATE TABLE search_attempts (file_row_id INTEGER PRIMARY KEY, attempt_count INTEGER NOT NULL)',
  'CREATE TABLE search_deletions (token_length INTEGER NOT NULL)',
  'INSERT INTO search_deletions VALUES (0)'
]

const indexes = [
  'CREATE INDEX files_by_name_tokens ON files (name_tokens) WHERE is_vault = 0',
  "CREATE INDEX files_to_index ON files (index_state) WHERE index_state = 'pending' AND is_vault = 0"
]

// `rows` is a query that selects id and tokens.
const listTokenDeletions = (tableName, rows) => [
  `UPDATE search_deletions SET token_length = token_length + (SELECT total(length(tokens)) FROM (${rows}))`,
  `INSERT INTO ${tableName} (${tableName}, rowid, tokens) SELECT 'delete', id, tokens FROM (${rows})`
]

// rowId is an SQL expression.
export function listChunkDeletions (rowId) {
  const fromChunks = `FROM search_chunks WHERE id BETWEEN ${rowId} * ${CHUNK_ID_STRIDE} AND (${rowId} + 1) * ${CHUNK_ID_STRIDE} - 1`
  return [...listTokenDeletions('search_chunk_index', `SELECT id, tokens ${fromChunks} AND tokens IS NOT NULL`), `DELETE ${fromChunks}`]
}

const deleteContent = [
  ...listChunkDeletions('old.row_id'),
  ...listTokenDeletions('search_text_index', 'SELECT file_row_id AS id, tokens FROM search_texts WHERE file_row_id = old.row_id'),
  'DELETE FROM search_texts WHERE file_row_id = old.row_id',
  // This also voids the writes of an indexing job that is still running.
  'DELETE FROM search_attempts WHERE file_row_id = old.row_id'
]
const deleteName = listTokenDeletions('search_name_index', 'SELECT old.row_id AS id, old.name_tokens AS tokens WHERE old.is_vault = 0')
const insertName = 'INSERT INTO search_name_index (rowid, tokens) SELECT new.row_id, new.name_tokens WHERE new.is_vault = 0'
const markUnsupported = `UPDATE files SET index_state = 'unsupported' WHERE row_id = new.row_id AND NOT ${IS_INDEXABLE}`

const createTrigger = (definition, statements) => `CREATE TRIGGER ${definition} BEGIN ${statements.join(';\n')}; END`

const triggers = [
  createTrigger('add_file_to_search AFTER INSERT ON files', [insertName, markUnsupported]),
  createTrigger('remove_file_from_search AFTER DELETE ON files', [...deleteName, ...deleteContent]),
  createTrigger('update_name_in_search AFTER UPDATE OF name_tokens, is_vault ON files', [...deleteName, insertName]),
  // A rename that changes the format, and a vault move, also set index_state back to 'pending'.
  createTrigger('reset_content_in_search AFTER UPDATE OF format, is_vault ON files', [...deleteContent, markUnsupported]),
  createTrigger(
    `disable_secure_delete AFTER UPDATE ON search_deletions
      WHEN old.token_length <= ${MAX_SECURE_DELETE_LENGTH} AND new.token_length > ${MAX_SECURE_DELETE_LENGTH}`,
    listSecureDeleteSettings(false)
  ),
  createTrigger(
    `enable_secure_delete AFTER UPDATE ON search_deletions
      WHEN old.token_length > ${MAX_SECURE_DELETE_LENGTH} AND new.token_length = 0`,
    listSecureDeleteSettings(true)
  )
]

export const searchStatements = [...tables, ...indexes, ...triggers]
