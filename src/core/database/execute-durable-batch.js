// A transaction that is on disk when it resolves. A power loss can roll back any other recent commit,
// so bytes are moved or removed only after one of these.

/** The caller holds the library lock, so that no other call restores the setting too early. */
export async function executeDurableBatch (database, statements) {
  await database.query('PRAGMA synchronous = FULL')
  try {
    await database.executeBatch(statements)
  } finally {
    await database.query('PRAGMA synchronous = NORMAL')
  }
}
