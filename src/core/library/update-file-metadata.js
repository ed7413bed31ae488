// Stores what viewers and players learn about a file. Emits no event: rows need not refresh each time.

import { buildUpdate } from './item-statements.js'

const COLUMN_NAMES = {
  durationMs: 'duration_ms',
  positionMs: 'position_ms',
  width: 'width',
  height: 'height',
  thumbnailState: 'thumbnail_state'
}

/** A field that is undefined keeps its value; null clears it. */
export async function updateFileMetadata (library, { fileId, ...metadata }) {
  const columns = Object.entries(COLUMN_NAMES)
    .filter(([field]) => metadata[field] !== undefined)
    .map(([field, columnName]) => [columnName, metadata[field]])
  if (columns.length === 0) return
  await library.database.executeBatch([buildUpdate('file', [{ id: fileId, ...Object.fromEntries(columns) }])])
}
