import { open } from 'react-native-nitro-sqlite'

import { database } from '#src/platform/database.js'

jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }))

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

test('returns the rows of a query', async () => {
  connection.executeAsync.mockResolvedValue({ results: [{ id: 'a' }], rowsAffected: 7 })
  expect(await database.query('SELECT id FROM files', [])).toEqual([{ id: 'a' }])
})

test('leaves out an empty parameter array in a batch', async () => {
  await database.executeBatch([{ sql: 'A', params: [] }, { sql: 'B', params: [1] }])
  expect(connection.executeBatchAsync.mock.lastCall[0]).toStrictEqual([{ query: 'A' }, { query: 'B', params: [1] }])
})
