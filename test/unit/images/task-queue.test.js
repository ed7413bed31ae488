import { createTaskQueue } from '#src/core/images/task-queue.js'

const flushPromises = () => new Promise(resolve => setImmediate(resolve))

function createHarness (concurrency) {
  const queue = createTaskQueue({ concurrency })
  const controlsByKey = new Map()
  return {
    getStartedKeys: () => [...controlsByKey.keys()],
    enqueue: (key, listener = jest.fn()) => queue.enqueue(key, () => new Promise((resolve, reject) => controlsByKey.set(key, { resolve, reject })), listener),
    async settle (key, method, value) {
      controlsByKey.get(key)[method](value)
      await flushPromises()
    }
  }
}

test('runs at most concurrency tasks, in request order', async () => {
  const { enqueue, settle, getStartedKeys } = createHarness(2)
  for (const key of 'abcd') enqueue(key)
  await settle('b', 'resolve')
  expect(getStartedKeys()).toEqual(['a', 'b', 'c'])
})

test('drops a waiting task when its request is cancelled', async () => {
  const { enqueue, settle, getStartedKeys } = createHarness(1)
  const [, cancelSecond] = [...'abc'].map(key => enqueue(key))
  cancelSecond()
  await settle('a', 'resolve')
  expect(getStartedKeys()).toEqual(['a', 'c'])
})

test('keeps a shared task for the request that remains', async () => {
  const { enqueue, settle } = createHarness(1)
  const [cancelledListener, listener] = [jest.fn(), jest.fn()]
  enqueue('a')
  const cancel = enqueue('b', cancelledListener)
  enqueue('b', listener)
  cancel()
  await settle('a', 'resolve')
  await settle('b', 'resolve', 7)
  expect([cancelledListener.mock.calls, listener.mock.calls]).toEqual([[], [[{ value: 7 }]]])
})

test('reports a failure and starts the next task', async () => {
  const { enqueue, settle, getStartedKeys } = createHarness(1)
  const [listener, error] = [jest.fn(), new Error('undecodable')]
  enqueue('a', listener)
  enqueue('b')
  await settle('a', 'reject', error)
  expect(listener).toHaveBeenCalledWith({ error })
  expect(getStartedKeys()).toEqual(['a', 'b'])
})
