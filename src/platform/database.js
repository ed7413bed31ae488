// SQLite through react-native-nitro-sqlite. Only its asynchronous calls are used, since a synchronous
// one throws while any other is pending, and only batches write, since `transaction` hides a full disk's error.

import { open } from 'react-native-nitro-sqlite'

let connection = null

export const database = {
  async open () {
    // The location is relative to the App Group container on iOS and to filesDir on Android.
    connection ??= open({ name: 'sheaf.db', location: 'store' })
  },

  async close () {
    connection?.close()
    connection = null
  },

  async query (sql, params) {
    const { results } = await connection.executeAsync(sql, params)
    return results
  },

  async executeBatch (statements) {
    // The library reads an empty parameter array as "no rows to run for", and would skip the statement.
    await connection.executeBatchAsync(statements.map(({ sql, params }) => params?.length > 0 ? { query: sql, params } : { query: sql }))
  }
}
