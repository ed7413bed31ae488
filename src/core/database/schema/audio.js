// Tags of audio files, stored on first read. A vault file has no row: the database is outside the protected directory.

export const audioStatements = [
  `CREATE TABLE audio_tags (
    file_id TEXT PRIMARY KEY NOT NULL REFERENCES files (id) ON DELETE CASCADE,
    title TEXT,
    artist TEXT,
    album TEXT,
    sample_rate_hz INTEGER,
    bit_depth INTEGER,
    bits_per_second INTEGER
  )`,
  `CREATE TRIGGER remove_vault_audio_tags AFTER UPDATE OF is_vault ON files WHEN new.is_vault = 1
   BEGIN DELETE FROM audio_tags WHERE file_id = new.id; END`
]
