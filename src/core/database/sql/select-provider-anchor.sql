-- The newest change. library_created_at differs once a damaged database has been replaced, which restarts sequence.
-- Parameter: the id of the root directory.
SELECT created_at AS library_created_at, (SELECT max(sequence) FROM provider_changes) AS sequence
FROM non_vault_directories WHERE id = ?
