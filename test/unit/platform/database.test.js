import { NitroSQLite, open } from 'react-native-nitro-sqlite'

import { database } from '#src/platform/database.js'

jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn(), NitroSQLite: { native: { close: jest.fn() } } }))

const connection = { executeAsync: jest.fn(), executeBatchAsync: jest.fn(), close: jest.fn() }

beforeEach(async () => {
  jest.resetAllMocks()
  open.mockReturnValue(connection)
  await database.open()
})
afterEach(() => database.close())

test('opens one connection, since the library refuses a second', async () => {
  await database.open()
  expect(open.mock.calls).toEqual([[{ name: 'sheaf.db', location: 'store' }]])
})

test('replaces the native connection that a reload of the bundle left open', async () => {
  await database.close()
  open.mockImplementation(() => { throw new Error('Database sheaf.db is already open. There is already a connection to the database.') })
  NitroSQLite.native.close.mockImplementation(() => open.mockReturnValue(connection))
  await database.open()
  expect(NitroSQLite.native.close).toHaveBeenCalledWith('sheaf.db')
})

test('returns the rows of a query', async () => {
  connection.executeAsync.mockResolvedValue({ results: [{ id: 'a' }], rowsAffected: 7 })
  expect(await database.query('SELECT id FROM files', [])).toEqual([{ id: 'a' }])
})

test('leaves out an empty parameter array in a batch', async () => {
  await database.executeBatch([{ sql: 'A', params: [] }, { sql: 'B', params: [1] }])
  expect(connection.executeBatchAsync.mock.lastCall[0]).toStrictEqual([{ query: 'A' }, { query: 'B', params: [1] }])
})
