// The directory tree, its files, and the journals that make file operations repeatable.
// The statements must parse on SQLite 3.28, which the Android share target and provider use.

import { INBOX_DIRECTORY_ID, ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'

import createPendingImports from '../sql/create-pending-imports.sql'

const NOW_MS = "CAST(strftime('%s', 'now') AS INTEGER) * 1000"

const tables = [
  // file_count and size_bytes cover a directory's own files, not those of its descendants.
  `CREATE TABLE directories (
    id TEXT PRIMARY KEY NOT NULL,
    parent_id TEXT REFERENCES directories (id),
    name TEXT NOT NULL,
    name_key TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    is_vault INTEGER NOT NULL,
    is_system INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL,
    file_count INTEGER NOT NULL DEFAULT 0,
    size_bytes INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE files (
    row_id INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    directory_id TEXT NOT NULL REFERENCES directories (id),
    name TEXT NOT NULL,
    name_key TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    name_tokens TEXT NOT NULL,
    extension TEXT NOT NULL,
    format TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    type_group TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    relative_path TEXT NOT NULL,
    sha256 TEXT,
    sample_hash TEXT,
    created_at INTEGER NOT NULL,
    modified_at INTEGER NOT NULL,
    imported_from TEXT NOT NULL,
    is_vault INTEGER NOT NULL,
    duration_ms INTEGER,
    position_ms INTEGER,
    width INTEGER,
    height INTEGER,
    thumbnail_state TEXT NOT NULL DEFAULT 'pending',
    index_state TEXT NOT NULL DEFAULT 'pending'
  )`,
  `CREATE TABLE type_totals (
    is_vault INTEGER NOT NULL,
    type_group TEXT NOT NULL,
    file_count INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    PRIMARY KEY (is_vault, type_group)
  )`,
  createPendingImports,
  'CREATE TABLE pending_deletions (file_id TEXT PRIMARY KEY NOT NULL, relative_path TEXT NOT NULL)',
  `CREATE TABLE pending_relocations (
    file_id TEXT PRIMARY KEY NOT NULL,
    source_relative_path TEXT NOT NULL,
    destination_relative_path TEXT NOT NULL
  )`,
  'CREATE TABLE pending_store_scan (requested_at INTEGER NOT NULL)'
]

// Every query that serves a screen outside the vault, in JavaScript or native code, reads these views.
const views = [
  'CREATE VIEW non_vault_files AS SELECT * FROM files WHERE is_vault = 0',
  'CREATE VIEW non_vault_directories AS SELECT * FROM directories WHERE is_vault = 0'
]

const indexes = [
  'CREATE UNIQUE INDEX directories_by_name_key ON directories (parent_id, name_key)',
  'CREATE INDEX directories_by_name ON directories (parent_id, sort_key, id)',
  'CREATE INDEX directories_by_created_at ON directories (parent_id, created_at, id)',
  'CREATE UNIQUE INDEX files_by_name_key ON files (directory_id, name_key)',
  'CREATE INDEX directory_files_by_name ON files (directory_id, sort_key)',
  'CREATE INDEX directory_files_by_created_at ON files (directory_id, created_at)',
  'CREATE INDEX directory_files_by_modified_at ON files (directory_id, modified_at)',
  'CREATE INDEX directory_files_by_size ON files (directory_id, size_bytes)',
  'CREATE INDEX directory_files_by_type ON files (directory_id, extension, sort_key)',
  'CREATE INDEX type_files_by_name ON files (type_group, sort_key) WHERE is_vault = 0',
  'CREATE INDEX type_files_by_created_at ON files (type_group, created_at) WHERE is_vault = 0',
  'CREATE INDEX type_files_by_modified_at ON files (type_group, modified_at) WHERE is_vault = 0',
  'CREATE INDEX type_files_by_size ON files (type_group, size_bytes) WHERE is_vault = 0',
  'CREATE INDEX type_files_by_type ON files (type_group, extension, sort_key) WHERE is_vault = 0',
  'CREATE INDEX files_by_created_at ON files (created_at) WHERE is_vault = 0',
  'CREATE INDEX files_by_size ON files (size_bytes) WHERE is_vault = 0'
]

const updateTotals = (row, operator) => `
  UPDATE directories
    SET file_count = file_count ${operator} 1, size_bytes = size_bytes ${operator} ${row}.size_bytes
    WHERE id = ${row}.directory_id;
  UPDATE type_totals
    SET file_count = file_count ${operator} 1, size_bytes = size_bytes ${operator} ${row}.size_bytes
    WHERE is_vault = ${row}.is_vault AND type_group = ${row}.type_group;`

const triggers = [
  `CREATE TRIGGER add_file_to_totals AFTER INSERT ON files BEGIN ${updateTotals('new', '+')} END`,
  `CREATE TRIGGER remove_file_from_totals AFTER DELETE ON files BEGIN ${updateTotals('old', '-')} END`,
  `CREATE TRIGGER move_file_in_totals AFTER UPDATE OF directory_id, type_group, is_vault ON files
   BEGIN ${updateTotals('old', '-')} ${updateTotals('new', '+')} END`
]

const initialRows = [
  // A new database may replace a lost one, so launch recovery looks for stored files once.
  `INSERT INTO pending_store_scan (requested_at) VALUES (${NOW_MS})`,
  `INSERT INTO directories (id, parent_id, name, name_key, sort_key, is_vault, is_system, created_at) VALUES
    ('${ROOT_DIRECTORY_ID}', NULL, 'Browse', 'browse', '', 0, 1, ${NOW_MS}),
    ('${INBOX_DIRECTORY_ID}', '${ROOT_DIRECTORY_ID}', 'Inbox', 'inbox', '', 0, 1, ${NOW_MS}),
    ('${VAULT_DIRECTORY_ID}', NULL, 'Vault', 'vault', '', 1, 1, ${NOW_MS})`,
  `INSERT INTO type_totals (is_vault, type_group, file_count, size_bytes)
    SELECT scopes.column1, type_groups.column1, 0, 0
    FROM (VALUES (0), (1)) AS scopes,
      (VALUES ('image'), ('video'), ('audio'), ('document'), ('text'), ('code'), ('archive'), ('other')) AS type_groups`
]

export const libraryStatements = [...tables, ...views, ...indexes, ...triggers, ...initialRows]
