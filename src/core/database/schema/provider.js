// What the system's Files app sees, and the change log from which the iOS File Provider follows it.

const providerItemsView = `CREATE VIEW provider_items AS
  SELECT id, parent_id, name, 1 AS is_directory, NULL AS mime_type, NULL AS size_bytes, NULL AS relative_path,
    created_at, created_at AS modified_at
  FROM non_vault_directories
  UNION ALL
  SELECT id, directory_id, name, 0, mime_type, size_bytes, relative_path, created_at, modified_at
  FROM non_vault_files`

// One row for each item that has ever been outside the vault, holding its newest change. It stores no names.
const changesTable = `CREATE TABLE provider_changes (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  item_id TEXT NOT NULL UNIQUE
)`

// Not INSERT OR REPLACE: the conflict clause of the statement that fires a trigger overrides that of its body.
const recordChange = row => `BEGIN
  DELETE FROM provider_changes WHERE item_id = ${row}.id;
  INSERT INTO provider_changes (item_id) VALUES (${row}.id);
END`

const createChangeTriggers = (table, visibleColumns) => [
  `CREATE TRIGGER record_${table}_insert AFTER INSERT ON ${table} WHEN new.is_vault = 0 ${recordChange('new')}`,
  `CREATE TRIGGER record_${table}_delete AFTER DELETE ON ${table} WHEN old.is_vault = 0 ${recordChange('old')}`,
  `CREATE TRIGGER record_${table}_update AFTER UPDATE OF ${visibleColumns}, is_vault ON ${table}
   WHEN old.is_vault = 0 OR new.is_vault = 0 ${recordChange('new')}`
]

export const providerStatements = [
  providerItemsView,
  changesTable,
  'INSERT INTO provider_changes (item_id) SELECT id FROM non_vault_directories WHERE parent_id IS NOT NULL',
  ...createChangeTriggers('directories', 'parent_id, name'),
  ...createChangeTriggers('files', 'directory_id, name, modified_at')
]
