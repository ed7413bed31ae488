// What the video player remembers: loaded subtitle files, their delay and encoding, and each video's tracks.

export const videoStatements = [
  `CREATE TABLE subtitle_links (
    video_file_id TEXT NOT NULL REFERENCES files (id) ON DELETE CASCADE,
    subtitle_file_id TEXT NOT NULL REFERENCES files (id) ON DELETE CASCADE,
    PRIMARY KEY (video_file_id, subtitle_file_id)
  )`,
  'CREATE INDEX subtitle_links_by_subtitle ON subtitle_links (subtitle_file_id)',
  `CREATE TRIGGER remove_subtitle_links_across_vault AFTER UPDATE OF is_vault ON files WHEN new.is_vault <> old.is_vault
   BEGIN DELETE FROM subtitle_links WHERE video_file_id = new.id OR subtitle_file_id = new.id; END`,
  // A NULL encoding is detected from the content.
  `CREATE TABLE subtitle_settings (
    subtitle_file_id TEXT PRIMARY KEY NOT NULL REFERENCES files (id) ON DELETE CASCADE,
    delay_ms INTEGER NOT NULL,
    encoding TEXT
  )`,
  // `choice` is JSON; see toTrackChoice in src/core/player/track-preference.js.
  `CREATE TABLE track_choices (
    video_file_id TEXT NOT NULL REFERENCES files (id) ON DELETE CASCADE,
    track_type TEXT NOT NULL CHECK (track_type IN ('audio', 'subtitle')),
    choice TEXT NOT NULL,
    chosen_at INTEGER NOT NULL,
    PRIMARY KEY (video_file_id, track_type)
  )`
]
