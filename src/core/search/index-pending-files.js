// Indexes the text of one batch of pending files, through the conversion worker.

import { toFile } from '#src/core/library/records.js'

import { buildAttemptTransaction, buildStateTransaction, generateEntryTransactions } from './index-statements.js'

const INDEX_BATCH_SIZE = 20
const MAX_TEXT_BYTES = 2 * 1024 * 1024
// An attempt stays on record when the app dies during it. Once may be the user closing the app; twice is the file.
const MAX_ATTEMPT_COUNT = 2

// Returns null when the file cannot be read, for whatever reason: it is then found by name only.
async function extractEntry ({ platform, paths }, file) {
  const maxBytes = file.typeGroup === 'document' ? undefined : MAX_TEXT_BYTES
  const [outcome] = await Promise.allSettled([
    platform.conversionWorker.run('buildIndexChunks', { path: paths.getFilePath(file), format: file.format, maxBytes })
  ])
  return outcome.value ?? null
}

async function indexFile (library, row, signal) {
  const { database } = library
  const { row_id: rowId, attempt_count: attemptCount, format } = row
  // The lock waits for a running move, which changes a file's row before it moves the bytes.
  await library.runExclusive(() => database.executeBatch(buildAttemptTransaction({ rowId, format, attemptCount })))
  const entry = attemptCount < MAX_ATTEMPT_COUNT ? await extractEntry(library, toFile(row)) : null
  if (entry) {
    for (const statements of generateEntryTransactions(rowId, entry)) await database.executeBatch(statements)
  } else {
    // The system suspends or ends the worker in the background, which is no fault of the file.
    await database.executeBatch(buildStateTransaction(rowId, signal?.aborted ? 'pending' : 'failed'))
  }
}

/** Returns the number of files in the batch: 0 when none is pending. An aborted signal stops it after the current file. */
export async function indexPendingFiles (library, { signal } = {}) {
  // In import order, new rows are appended, which keeps the tables' pages full.
  const rows = await library.database.query(
    `SELECT files.*, coalesce(attempt_count, 0) AS attempt_count
     FROM non_vault_files AS files LEFT JOIN search_attempts ON file_row_id = row_id
     WHERE index_state = 'pending' ORDER BY row_id LIMIT ?`,
    [INDEX_BATCH_SIZE]
  )
  for (const row of rows) {
    if (signal?.aborted) break
    await indexFile(library, row, signal)
  }
  return rows.length
}
