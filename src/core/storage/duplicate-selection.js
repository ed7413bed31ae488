// Rules for choosing which duplicates to delete. selectedIds is a Set of file ids.

/** Selects every file of each group but its first, and leaves other groups as they are. */
export function selectExtraCopies (selectedIds, groups) {
  const nextIds = new Set(selectedIds)
  for (const { files: [keptFile, ...extraFiles] } of groups) {
    nextIds.delete(keptFile.id)
    for (const file of extraFiles) nextIds.add(file.id)
  }
  return nextIds
}

/** Ignores an id that is no longer in a group, since its file may now be the only copy. */
export function describeSelection (selectedIds, groups) {
  const isSelected = file => selectedIds.has(file.id)
  const files = groups.flatMap(group => group.files.filter(isSelected))
  return {
    fileIds: files.map(file => file.id),
    sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
    fullySelectedGroups: groups.filter(group => group.files.filter(isSelected).length === group.fileCount)
  }
}
