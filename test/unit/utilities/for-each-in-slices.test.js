import { forEachInSlices } from '#src/core/utilities/for-each-in-slices.js'

const SLOW_VISIT_MS = 50

afterEach(() => {
  jest.useRealTimers()
  delete globalThis.requestIdleCallback
})

test('finishes while timers are suspended, as they are in the background on Android', async () => {
  jest.useFakeTimers()
  globalThis.requestIdleCallback = jest.fn(callback => Promise.resolve().then(callback))
  const visitedItems = []

  const completion = forEachInSlices(['a', 'b', 'c'], item => {
    visitedItems.push(item)
    jest.setSystemTime(Date.now() + SLOW_VISIT_MS)
  })
  expect(visitedItems).toEqual(['a'])
  expect(jest.getTimerCount()).toBe(0)

  await completion
  expect(visitedItems).toEqual(['a', 'b', 'c'])
})
