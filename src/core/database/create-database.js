// The app's handle on the platform's SQLite connection, with SQLite's failures as AppErrors.

import { AppError } from '#src/core/errors.js'

const ERROR_CODES = [
  [/database or disk is full/, 'DISK_FULL'],
  [/disk image is malformed|malformed database schema|file is not a database|fts5: corrupt/, 'DATABASE_CORRUPT']
]

export function createDatabase (connection, { onCorruption }) {
  async function run (operation) {
    try {
      return await operation()
    } catch (error) {
      const [, code] = ERROR_CODES.find(([pattern]) => pattern.test(error.message)) ?? []
      if (code === 'DATABASE_CORRUPT') await onCorruption()
      throw code ? new AppError(code, error.message, { cause: error }) : error
    }
  }

  return {
    query: (sql, params = []) => run(() => connection.query(sql, params)),

    /** Runs the statements in one transaction. */
    async executeBatch (statements) {
      if (statements.length > 0) await run(() => connection.executeBatch(statements))
    }
  }
}
