import { act, render, screen } from '@testing-library/react-native'
import { View } from 'react-native'

import { createConversionWorker } from '#src/components/offline-page/create-conversion-worker.js'
import { createConversionQueue, IDLE_TIMEOUT_MS, PAGE_TIMEOUT_MARGIN_MS } from '#src/core/offline-page/conversion-queue.js'
import { connectFakePage, createTextFileSystem } from '#test/support/connect-fake-page.js'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs)
const captureError = promise => promise.catch(error => error)

function createQueue (runOperation) {
  const queue = createConversionQueue({ fileSystem: createTextFileSystem() })
  const pages = []
  queue.subscribe(() => queue.getPage() && pages.push(connectFakePage(queue.getPage().session, { runOperation })))
  return { queue, pages }
}

describe('conversion queue', () => {
  test('sends the page a handle and never the path', async () => {
    const { queue } = createQueue(job => job)
    expect(await queue.run('decodeText', { path: '/vault/a', encoding: 'big5' }, { timeoutMs: 500 })).toEqual({
      operationName: 'decodeText', file: { handle: 1, sizeBytes: 8 }, options: { encoding: 'big5' }, timeoutMs: 500
    })
  })

  test('revokes the handle when the job ends', async () => {
    const { queue, pages } = createQueue(job => job.file)
    const { handle } = await queue.run('decodeText', { path: '/vault/a' })
    await expect(pages[0].call('readBase64', { handle, position: 0, length: 1 })).rejects.toMatchObject({ code: 'READ_DENIED' })
  })

  test('joins the parts of a result, and of that result only', async () => {
    const { queue, pages } = createQueue(async ({ options: { name } }) => {
      await pages[0].call('appendResultPart', { text: name })
      return { text: '!' }
    })
    expect(await Promise.all(['a', 'b'].map(name => queue.run('decodeText', { name })))).toEqual([{ text: 'a!' }, { text: 'b!' }])
  })

  test('runs one job at a time', async () => {
    const events = []
    const { queue } = createQueue(async ({ options: { name } }) => {
      events.push(`start ${name}`)
      await new Promise(resolve => setTimeout(resolve, 100))
      events.push(`end ${name}`)
    })
    queue.run('buildIndexChunks', { name: 'a' })
    queue.run('buildIndexChunks', { name: 'b' })
    await advanceTime(200)
    expect(events).toEqual(['start a', 'end a', 'start b', 'end b'])
  })

  test('fails a job with TIMEOUT when the page hangs, and runs the next in a new page', async () => {
    const { queue, pages } = createQueue(({ operationName }) => operationName === 'hang' ? new Promise(() => {}) : 'done')
    const results = Promise.all([captureError(queue.run('hang', {}, { timeoutMs: 1000 })), queue.run('decodeText')])
    await advanceTime(1000 + PAGE_TIMEOUT_MARGIN_MS)
    expect([...await results, pages.length]).toMatchObject([{ code: 'TIMEOUT' }, 'done', 2])
  })

  test('does not count the time during which the app is suspended', async () => {
    const { queue } = createQueue(() => new Promise(resolve => setTimeout(resolve, 1000, 'done')))
    const result = queue.run('decodeText')
    jest.setSystemTime(Date.now() + 3_600_000)
    await advanceTime(1000)
    expect(await result).toBe('done')
  })
})

describe('Host', () => {
  const queryWebView = () => screen.queryByTestId('web-view', { includeHiddenElements: true })

  function renderHost () {
    const WebView = ({ ref, ...props }) => <View testID='web-view' {...props} />
    const { Host, run } = createConversionWorker({ fileSystem: createTextFileSystem(), WebView })
    render(<Host />)
    return async (operationName = 'decodeText') => {
      let result
      await act(async () => { result = captureError(run(operationName)) })
      return { result }
    }
  }

  test('mounts the page only while there is work', async () => {
    const startJob = renderHost()
    expect(queryWebView()).toBeNull()
    await startJob()
    await act(async () => queryWebView().props.onMessage(JSON.stringify({ callId: 1, result: 'done' })))
    await act(() => advanceTime(IDLE_TIMEOUT_MS))
    expect(queryWebView()).toBeNull()
  })

  test('completes an interactive job while an indexing job is still running', async () => {
    const startJob = renderHost()
    await startJob('buildIndexChunks')
    const { result } = await startJob('decodeText')
    const [interactiveView] = screen.getAllByTestId('web-view', { includeHiddenElements: true })
    await act(async () => interactiveView.props.onMessage(JSON.stringify({ callId: 1, result: 'done' })))
    expect(await result).toBe('done')
  })

  test('fails the running job when the renderer process dies', async () => {
    const { result } = await renderHost()()
    await act(async () => queryWebView().props.onTerminate('gone'))
    expect(await result).toMatchObject({ code: 'RENDERER_TERMINATED' })
  })
})
