import { AppError } from '#src/core/errors.js'
import { createDocumentController, OPEN_TIMEOUT_MS, RELOAD_INTERVAL_MS } from '#src/core/offline-page/document-controller.js'
import { connectFakePage, createTextFileSystem } from '#test/support/connect-fake-page.js'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs)

async function startController ({ openDocument = jest.fn(() => ({})), term } = {}) {
  const find = jest.fn()
  const controller = createDocumentController({ fileSystem: createTextFileSystem(), getTime: Date.now, path: '/a', format: 'docx', term })
  let connectedPage = null
  controller.subscribe(() => {
    const { page } = controller.getState()
    if (page === connectedPage) return
    connectedPage = page
    connectFakePage(page.session, { openDocument, find })
  })
  controller.start({ onLink: jest.fn() })
  await advanceTime()

  async function terminatePage () {
    connectedPage.onTerminate(new AppError('RENDERER_TERMINATED', 'gone'))
    await advanceTime()
  }
  return { controller, openDocument, find, terminatePage }
}

function openEncrypted ({ password }) {
  if (password === 'right') return {}
  throw new AppError(password === undefined ? 'ENCRYPTED' : 'WRONG_PASSWORD', 'encrypted')
}

test('finds the search term once the document is open', async () => {
  const { find } = await startController({ term: 'quarter' })
  expect(find.mock.calls).toEqual([[{ query: 'quarter', isSearchTerm: true }]])
})

test('stays locked and names the password that was rejected', async () => {
  const { controller } = await startController({ openDocument: openEncrypted })
  await controller.unlock('wrong')
  expect(controller.getState()).toMatchObject({ phase: 'locked', rejectedPassword: 'wrong' })
})

test('keeps the accepted password when the mode changes', async () => {
  const { controller } = await startController({ openDocument: openEncrypted })
  await controller.unlock('right')
  await controller.setMode('reading')
  expect(controller.getState().phase).toBe('ready')
})

test('fails with TIMEOUT when the page never answers', async () => {
  const { controller } = await startController({ openDocument: () => new Promise(() => {}) })
  await advanceTime(OPEN_TIMEOUT_MS)
  expect(controller.getState()).toMatchObject({ phase: 'failed', error: { code: 'TIMEOUT' } })
})

test('reopens the document in the same mode after the renderer dies', async () => {
  const { controller, openDocument, terminatePage } = await startController()
  await controller.setMode('reading')
  await terminatePage()
  expect(openDocument.mock.calls.map(([request]) => request.mode)).toEqual([undefined, 'reading', 'reading'])
})

test('fails when the renderer dies twice in a row', async () => {
  const { controller, terminatePage } = await startController()
  await terminatePage()
  await terminatePage()
  expect(controller.getState()).toMatchObject({ phase: 'failed', error: { code: 'RENDERER_TERMINATED' } })
})

test('recovers again from a much later renderer death', async () => {
  const { controller, terminatePage } = await startController()
  await terminatePage()
  await advanceTime(RELOAD_INTERVAL_MS)
  await terminatePage()
  expect(controller.getState().phase).toBe('ready')
})
