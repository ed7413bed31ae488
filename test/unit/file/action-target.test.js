import { createActionTarget } from '#src/components/file/actions/action-target.js'

const createFile = directoryId => ({ kind: 'file', id: `file in ${directoryId}`, name: 'a.txt', directoryId })

test('parentId is the directory that holds every item', () => {
  expect(createActionTarget([createFile('work'), { kind: 'directory', id: 'notes', parentId: 'work' }]).parentId).toBe('work')
})

test('parentId is undefined for items of several directories', () => {
  expect(createActionTarget([createFile('work'), createFile('inbox')]).parentId).toBeUndefined()
})

test('the label of a 255-character name fits a dialog title', () => {
  expect(createActionTarget([{ ...createFile('work'), name: 'a'.repeat(255) }]).label).toHaveLength(50)
})

test('selection separates file ids from directory ids', () => {
  const { selection } = createActionTarget([createFile('work'), { kind: 'directory', id: 'notes', parentId: 'work' }])
  expect(selection).toEqual({ fileIds: ['file in work'], directoryIds: ['notes'] })
})

test('a single "Select all" summary, which has no name, is labelled by its count', () => {
  expect(createActionTarget([{ kind: 'file', id: 'summary', sizeBytes: 1 }])).toMatchObject({ item: undefined, label: '1 item' })
})
