CREATE TABLE IF NOT EXISTS pending_imports (
  id TEXT PRIMARY KEY NOT NULL,
  relative_path TEXT NOT NULL,
  target_directory_id TEXT NOT NULL,
  display_name TEXT NOT NULL,
  imported_from TEXT NOT NULL DEFAULT 'share',
  should_open INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  modified_at INTEGER
)
