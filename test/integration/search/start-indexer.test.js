import { AppError } from '#src/core/errors.js'
import { rebuildSearchIndex } from '#src/core/search/index-maintenance.js'
import { startIndexer } from '#src/core/search/start-indexer.js'
import { createTestLibrary, importTestFile } from '#test/support/create-test-library.js'
import { getIndexState } from '#test/support/search-helpers.js'

let library
let onError
let stopIndexer

beforeEach(async () => {
  library = await createTestLibrary()
  onError = jest.fn()
  jest.useFakeTimers()
  stopIndexer = startIndexer(library, { onBatchIndexed: jest.fn(), onError })
})

afterEach(() => {
  stopIndexer()
  jest.useRealTimers()
})

// The first extraction loads its module, which takes real time.
async function runUntilIdle () {
  const runSpy = jest.spyOn(library.platform.conversionWorker, 'run')
  do {
    await jest.runAllTimersAsync()
    await Promise.allSettled(runSpy.mock.results.map(({ value }) => value))
    await jest.advanceTimersByTimeAsync(0)
  } while (jest.getTimerCount() > 0)
}

async function importAndWait () {
  const file = await importTestFile(library, { name: 'a.txt' })
  await runUntilIdle()
  return file
}

test('indexes a file after its import', async () => {
  expect(await getIndexState(library, await importAndWait())).toBe('indexed')
})

test('pauses in the background', async () => {
  library.platform.appState.setState('background')
  expect(await getIndexState(library, await importAndWait())).toBe('pending')
})

test('resumes in the foreground', async () => {
  library.platform.appState.setState('background')
  const file = await importAndWait()
  library.platform.appState.setState('active')
  await runUntilIdle()
  expect(await getIndexState(library, file)).toBe('indexed')
})

test('indexes again after a rebuild', async () => {
  const file = await importAndWait()
  await rebuildSearchIndex(library)
  await runUntilIdle()
  expect(await getIndexState(library, file)).toBe('indexed')
})

test('reports a database error once, without retrying', async () => {
  await importTestFile(library, { name: 'a.txt' })
  jest.spyOn(library.database, 'executeBatch').mockRejectedValue(new AppError('DISK_FULL', 'database or disk is full'))
  await runUntilIdle()
  expect(onError).toHaveBeenCalledTimes(1)
})
