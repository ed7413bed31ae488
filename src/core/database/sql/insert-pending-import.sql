-- Parameters: id, relative_path, target_directory_id, display_name, should_open, created_at, modified_at.
INSERT INTO pending_imports (id, relative_path, target_directory_id, display_name, should_open, created_at, modified_at)
VALUES (?, ?, ?, ?, ?, ?, ?)
