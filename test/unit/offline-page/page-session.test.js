import { AppError } from '#src/core/errors.js'
import { MAX_READ_BYTES } from '#src/core/offline-page/limits.js'
import { createPageSession } from '#src/core/offline-page/page-session.js'
import { connectFakePage, createTextFileSystem } from '#test/support/connect-fake-page.js'

const createSession = () => createPageSession({ fileSystem: createTextFileSystem() })

test('delivers a call that was made before the page loaded', async () => {
  const session = createSession()
  const result = session.call('double', { value: 21 })
  connectFakePage(session, { double: ({ value }) => value * 2 })
  expect(await result).toBe(42)
})

test('carries the code and user message of an error across the bridge', async () => {
  const session = createSession()
  connectFakePage(session, { open: () => Promise.reject(new AppError('ENCRYPTED', 'technical', { userMessage: 'Locked.' })) })
  await expect(session.call('open')).rejects.toMatchObject({ name: 'AppError', code: 'ENCRYPTED', userMessage: 'Locked.' })
})

test('reports an error from a library as CONVERSION_FAILED', async () => {
  const session = createSession()
  connectFakePage(session, { open: () => Promise.reject(Object.assign(new Error('bad zip'), { code: 13 })) })
  await expect(session.call('open')).rejects.toMatchObject({ code: 'CONVERSION_FAILED', message: 'bad zip' })
})

test('serves a range of the open file', async () => {
  const session = createSession()
  const { handle } = await session.openFile('/files/a')
  expect(await connectFakePage(session).call('readBase64', { handle, position: 1, length: 5 })).toBe(btoa('files'))
})

test.each([
  ['the previous file', { handle: 1 }],
  ['a negative position', { position: -1 }],
  ['a position past the end', { position: 100 }],
  ['more than MAX_READ_BYTES', { length: MAX_READ_BYTES + 1 }]
])('refuses to read %s', async (description, overrides) => {
  const session = createSession()
  await session.openFile('/vault/a')
  const { handle } = await session.openFile('/files/b')
  const read = connectFakePage(session).call('readBase64', { handle, position: 0, length: 1, ...overrides })
  await expect(read).rejects.toMatchObject({ code: 'READ_DENIED' })
})
