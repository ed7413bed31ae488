// What the video player remembers: loaded subtitle files, their delay and encoding, and each video's tracks.

export const videoStatements = [
  `CREATE TABLE subtitle_links (
    video_file_id TEXT NOT NULL REFERENCES files (id) ON DELETE CASCADE,
    subtitle_file_id TEXT NOT NULL REFERENCES files (id) ON DELETE CASCADE,
    PRIMARY KEY (video_file_id, subtitle_file_id)
  )`,
  'CREATE INDEX subtitle_links_by_subtitle ON subtitle_links (subtitle_file_id)',
  // The two files can cross the vault boundary in different transactions, so a link is kept and hidden while they are apart.
  `CREATE VIEW usable_subtitle_links AS
   SELECT video_file_id, subtitle_file_id FROM subtitle_links
   JOIN files AS video ON video.id = video_file_id
   JOIN files AS subtitle ON subtitle.id = subtitle_file_id
   WHERE video.is_vault = subtitle.is_vault`,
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
