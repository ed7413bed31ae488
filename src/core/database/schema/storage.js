// Indexes for duplicate detection. They are partial, so they hold only the files that have been hashed.

export const storageStatements = [
  'CREATE INDEX files_by_sample_hash ON files (size_bytes, sample_hash) WHERE is_vault = 0 AND sample_hash IS NOT NULL',
  'CREATE INDEX files_by_sha256 ON files (sha256, size_bytes) WHERE is_vault = 0 AND sha256 IS NOT NULL'
]
