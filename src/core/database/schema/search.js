// The search index: three FTS5 tables, and the rows that their tokens come from.
//   search_name_index   one row for each file outside the vault
//   search_text_index   one row for each indexed file, so that a query's terms may lie anywhere in it
//   search_chunk_index  one row for each chunk of a file that has several, to locate the hit

// A chunk's id is files.row_id * CHUNK_ID_STRIDE + its index, so a file's chunks are one range of ids.
export const CHUNK_ID_STRIDE = 1024
export const FTS_TABLE_NAMES = ['search_name_index', 'search_text_index', 'search_chunk_index']
export const IS_INDEXABLE = "type_group IN ('document', 'text', 'code')"

// Tokens arrive folded and split, so the ascii tokenizer only has to find the separators.
// A contentless table needs a row's tokens to delete it, which is why the tables below keep them.
const createFtsTable = (tableName, prefixLengths) => [
  `CREATE VIRTUAL TABLE ${tableName} USING fts5 (
    tokens, content = '', tokenize = 'ascii', detail = 'none', columnsize = 0, prefix = '${prefixLengths}'
  )`,
  `INSERT INTO ${tableName} (${tableName}, rank) VALUES ('secure-delete', 1)`
]

const tables = [
  ...createFtsTable('search_name_index', '1 2 3 4'),
  ...createFtsTable('search_text_index', '1 2 3'),
  ...createFtsTable('search_chunk_index', '2'),
  'CREATE TABLE search_texts (file_row_id INTEGER PRIMARY KEY, tokens TEXT NOT NULL)',
  // anchors is JSON: [[offset, position]]. tokens is NULL when the chunk is its file's only one.
  'CREATE TABLE search_chunks (id INTEGER PRIMARY KEY, anchors TEXT NOT NULL, text TEXT NOT NULL, tokens TEXT)',
  // A row exists while a file is being indexed, and survives a crash.
  'CREATE TABLE search_attempts (file_row_id INTEGER PRIMARY KEY, attempt_count INTEGER NOT NULL)'
]

const indexes = [
  'CREATE INDEX files_by_name_tokens ON files (name_tokens) WHERE is_vault = 0',
  "CREATE INDEX files_to_index ON files (index_state) WHERE index_state = 'pending' AND is_vault = 0"
]

// rowId is an SQL expression.
export function listChunkDeletions (rowId) {
  const isFileChunk = `id BETWEEN ${rowId} * ${CHUNK_ID_STRIDE} AND (${rowId} + 1) * ${CHUNK_ID_STRIDE} - 1`
  return [
    `INSERT INTO search_chunk_index (search_chunk_index, rowid, tokens)
      SELECT 'delete', id, tokens FROM search_chunks WHERE ${isFileChunk} AND tokens IS NOT NULL`,
    `DELETE FROM search_chunks WHERE ${isFileChunk}`
  ]
}

// Deleting the attempt also voids the writes of an indexing job that is still running.
const deleteContent = `
  ${listChunkDeletions('old.row_id').join(';')};
  INSERT INTO search_text_index (search_text_index, rowid, tokens)
    SELECT 'delete', file_row_id, tokens FROM search_texts WHERE file_row_id = old.row_id;
  DELETE FROM search_texts WHERE file_row_id = old.row_id;
  DELETE FROM search_attempts WHERE file_row_id = old.row_id;`

const insertName = 'INSERT INTO search_name_index (rowid, tokens) SELECT new.row_id, new.name_tokens WHERE new.is_vault = 0;'
const deleteName = `INSERT INTO search_name_index (search_name_index, rowid, tokens)
  SELECT 'delete', old.row_id, old.name_tokens WHERE old.is_vault = 0;`
const markUnsupported = `UPDATE files SET index_state = 'unsupported' WHERE row_id = new.row_id AND NOT ${IS_INDEXABLE};`

const triggers = [
  `CREATE TRIGGER add_file_to_search AFTER INSERT ON files BEGIN ${insertName} ${markUnsupported} END`,
  `CREATE TRIGGER remove_file_from_search AFTER DELETE ON files BEGIN ${deleteName} ${deleteContent} END`,
  `CREATE TRIGGER update_name_in_search AFTER UPDATE OF name_tokens, is_vault ON files BEGIN ${deleteName} ${insertName} END`,
  // A rename that changes the format, and a vault move, also set index_state back to 'pending'.
  `CREATE TRIGGER reset_content_in_search AFTER UPDATE OF format, is_vault ON files BEGIN ${deleteContent} ${markUnsupported} END`
]

export const searchStatements = [...tables, ...indexes, ...triggers]
