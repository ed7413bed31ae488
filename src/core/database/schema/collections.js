// Collections and their manually ordered files.

export const collectionStatements = [
  `CREATE TABLE collections (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL UNIQUE,
    sort_key TEXT NOT NULL,
    created_at INTEGER NOT NULL
  )`,
  `CREATE TABLE collection_items (
    collection_id TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
    file_id TEXT NOT NULL REFERENCES files (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    PRIMARY KEY (collection_id, file_id)
  )`,
  'CREATE INDEX collection_items_by_position ON collection_items (collection_id, position)',
  'CREATE INDEX collection_items_by_file ON collection_items (file_id)',
  `CREATE TRIGGER remove_vault_file_from_collections AFTER UPDATE OF is_vault ON files WHEN new.is_vault = 1
   BEGIN DELETE FROM collection_items WHERE file_id = new.id; END`
]
