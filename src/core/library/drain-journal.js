// Works through a table of pending work that is keyed by file_id, and deletes each row once its work is done.

const JOURNAL_BATCH_SIZE = 200

/** Calls processRow(row) for each row, then finishBatch(rows) before those rows are deleted. */
export async function drainJournal (database, { tableName, processRow, finishBatch, onProgress }) {
  const [{ totalCount }] = await database.query(`SELECT count(*) AS totalCount FROM ${tableName}`)
  for (let completedCount = 0; completedCount < totalCount; completedCount += JOURNAL_BATCH_SIZE) {
    onProgress?.({ completedCount, totalCount })
    const rows = await database.query(`SELECT * FROM ${tableName} LIMIT ?`, [JOURNAL_BATCH_SIZE])
    for (const row of rows) await processRow(row)
    await finishBatch(rows)
    await database.executeBatch([{
      sql: `DELETE FROM ${tableName} WHERE file_id IN (SELECT value FROM json_each(?))`,
      params: [JSON.stringify(rows.map(row => row.file_id))]
    }])
  }
}
