import fc from 'fast-check'

import { createQueue, getAdjacentIndex, moveQueueEntry, removeFromQueue, shuffleQueue, unshuffleQueue } from '#src/core/player/queue.js'

const FILE_IDS = ['a', 'b', 'c', 'd']
const getCurrentId = queue => queue.fileIds[queue.index]

test('starts at the opened file', () => {
  expect(createQueue(FILE_IDS, 'c')).toMatchObject({ fileIds: FILE_IDS, index: 2 })
})

test('holds only the opened file when the listing lacks it', () => {
  expect(createQueue(FILE_IDS, 'x').fileIds).toEqual(['x'])
})

test.each([
  ['b', 1, 'off', 2],
  ['d', 1, 'off', null],
  ['d', 1, 'one', null],
  ['d', 1, 'all', 0],
  ['a', -1, 'off', null],
  ['a', -1, 'all', 3]
])('from %s, step %i with repeat %s gives index %s', (fileId, step, repeatMode, expectedIndex) => {
  expect(getAdjacentIndex(createQueue(FILE_IDS, fileId), step, repeatMode)).toBe(expectedIndex)
})

test('keeps the current file when an entry moves across it', () => {
  expect(moveQueueEntry(createQueue(FILE_IDS, 'b'), 3, 0)).toMatchObject({ fileIds: ['d', 'a', 'b', 'c'], index: 2 })
})

test('ignores a move with an index out of range', () => {
  const queue = createQueue(FILE_IDS, 'b')
  expect(moveQueueEntry(queue, 4, 0)).toBe(queue)
})

test('shuffles the other files behind the current one', () => {
  expect(shuffleQueue(createQueue(FILE_IDS, 'c'), () => 0)).toMatchObject({ fileIds: ['c', 'b', 'd', 'a'], index: 0 })
})

test('restores the order without the files that were removed while shuffled', () => {
  const queue = removeFromQueue(shuffleQueue(createQueue(FILE_IDS, 'c'), () => 0), ['a'])
  expect(unshuffleQueue(queue)).toEqual({ fileIds: ['b', 'c', 'd'], index: 1, unshuffledFileIds: null })
})

test.each([
  ['b', ['a', 'b'], 'c'],
  ['d', ['d'], 'a']
])('with %s current, removing %j makes %s current', (fileId, removedIds, expectedId) => {
  expect(getCurrentId(removeFromQueue(createQueue(FILE_IDS, fileId), removedIds))).toBe(expectedId)
})

test('is null once every file is removed', () => {
  expect(removeFromQueue(createQueue(FILE_IDS, 'a'), FILE_IDS)).toBeNull()
})

test('no sequence of moves and shuffles loses a file or changes the current one', () => {
  const fileIds = Array.from({ length: 12 }, (_, index) => `file-${index}`)
  const operations = fc.oneof(
    fc.tuple(fc.nat(13), fc.nat(13)).map(([fromIndex, toIndex]) => queue => moveQueueEntry(queue, fromIndex, toIndex)),
    fc.nat(99).map(percent => queue => shuffleQueue(queue, () => percent / 100)),
    fc.constant(unshuffleQueue)
  )
  fc.assert(fc.property(fc.constantFrom(...fileIds), fc.array(operations), (currentId, steps) => {
    const queue = steps.reduce((currentQueue, step) => step(currentQueue), createQueue(fileIds, currentId))
    expect([getCurrentId(queue), [...queue.fileIds].sort()]).toEqual([currentId, [...fileIds].sort()])
  }), { seed: 1 })
})
