// Indexes for duplicate detection. The first covers the counts that start each scan, so they read no table row.

export const storageStatements = [
  'CREATE INDEX files_by_sample_hash ON files (size_bytes, sample_hash, sha256) WHERE is_vault = 0',
  'CREATE INDEX files_by_sha256 ON files (sha256, size_bytes) WHERE is_vault = 0 AND sha256 IS NOT NULL'
]
