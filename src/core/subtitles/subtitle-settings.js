// A subtitle file's remembered delay and encoding.

export const DELAY_STEP_MS = 100
export const MAX_DELAY_MS = 600_000

const DEFAULT_SETTINGS = { delayMs: 0, encoding: null }

// Returns a Map with an entry for each of fileIds.
export async function getSubtitleSettings (library, { fileIds }) {
  const rows = await library.database.query(
    'SELECT * FROM subtitle_settings WHERE subtitle_file_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(fileIds)]
  )
  return new Map([
    ...fileIds.map(fileId => [fileId, DEFAULT_SETTINGS]),
    ...rows.map(row => [row.subtitle_file_id, { delayMs: row.delay_ms, encoding: row.encoding }])
  ])
}

// Selecting from `files` makes this a no-op for a file that was deleted meanwhile.
export async function saveSubtitleSettings (library, { subtitleFileId, delayMs, encoding }) {
  await library.database.executeBatch([{
    sql: 'INSERT OR REPLACE INTO subtitle_settings (subtitle_file_id, delay_ms, encoding) SELECT id, ?, ? FROM files WHERE id = ?',
    params: [delayMs, encoding, subtitleFileId]
  }])
}
