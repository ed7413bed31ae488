// Works through a table of pending work that is keyed by file_id, and deletes the rows whose work is done.

const JOURNAL_BATCH_SIZE = 100

/**
 * Calls processRow(row) for each row, then finishJournal() before any row is deleted. A row that fails does not
 * stop the others: it stays for the next call, and its error is thrown at the end. The caller holds the library lock.
 */
export async function drainJournal (database, { tableName, processRow, finishJournal, onProgress }) {
  const [{ totalCount }] = await database.query(`SELECT count(*) AS totalCount FROM ${tableName}`)
  if (totalCount === 0) return

  const failures = []
  let lastRowId = 0
  for (let completedCount = 0; completedCount < totalCount; completedCount += JOURNAL_BATCH_SIZE) {
    onProgress?.({ completedCount, totalCount })
    const rows = await database.query(`SELECT rowid, * FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ?`, [lastRowId, JOURNAL_BATCH_SIZE])
    await Promise.all(rows.map(row => processRow(row).catch(error => failures.push({ fileId: row.file_id, error }))))
    lastRowId = rows.at(-1).rowid
  }

  await finishJournal()
  await database.executeBatch([{
    sql: `DELETE FROM ${tableName} WHERE file_id NOT IN (SELECT value FROM json_each(?))`,
    params: [JSON.stringify(failures.map(({ fileId }) => fileId))]
  }])
  if (failures.length > 0) throw failures[0].error
}
