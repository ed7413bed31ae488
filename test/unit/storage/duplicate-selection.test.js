import { describeSelection, selectExtraCopies } from '#src/core/storage/duplicate-selection.js'

const createGroup = (...ids) => ({ fileCount: ids.length, files: ids.map(id => ({ id, sizeBytes: 10 })) })
const groups = [createGroup('a1', 'a2', 'a3'), createGroup('b1', 'b2')]

test('selectExtraCopies deselects the first file and selects the rest', () => {
  expect(selectExtraCopies(new Set(['a1']), [groups[0]])).toEqual(new Set(['a2', 'a3']))
})

test('selectExtraCopies leaves other groups as they are', () => {
  expect(selectExtraCopies(new Set(['b1']), [groups[0]])).toContain('b1')
})

test('describeSelection reports the groups that would lose every copy', () => {
  expect(describeSelection(new Set(['a2', 'b1', 'b2']), groups).fullySelectedGroups).toEqual([groups[1]])
})

test('describeSelection does not report a group that has unlisted copies', () => {
  expect(describeSelection(new Set(['b1', 'b2']), [{ ...groups[1], fileCount: 3 }]).fullySelectedGroups).toEqual([])
})

test('describeSelection ignores a file that is no longer a duplicate', () => {
  expect(describeSelection(new Set(['a2', 'c1']), groups)).toMatchObject({ fileIds: ['a2'], sizeBytes: 10 })
})
