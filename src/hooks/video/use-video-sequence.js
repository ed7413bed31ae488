// The videos before and after the current one, in the order of the listing it was opened from.

import { skipToken } from '@reduxjs/toolkit/query'

import { useGetDirectoryQuery, useGetFileQuery, useListFileIdsQuery } from '#src/store/library/endpoints.js'

export function useVideoSequence ({ file, listing }) {
  // A video opened from search has no listing, and continues with its directory.
  const activeListing = listing ?? { source: { type: 'directory', directoryId: file.directoryId }, sortKey: 'name', sortDirection: 'asc' }
  const { directoryId } = activeListing.source
  const { data: fileIds = [] } = useListFileIdsQuery({ listing: activeListing, typeGroup: 'video' })
  const { currentData: directory } = useGetDirectoryQuery(directoryId ? { directoryId } : skipToken)

  const index = fileIds.indexOf(file.id)
  const nextFileId = index === -1 ? undefined : fileIds[index + 1]
  const { currentData: nextFile } = useGetFileQuery(nextFileId ? { fileId: nextFileId } : skipToken)

  return {
    previousFileId: fileIds[index - 1],
    nextFileId,
    nextFile,
    summary: index === -1 || fileIds.length === 1 ? null : `${index + 1} of ${fileIds.length}${directory ? ` in ${directory.name}` : ''}`
  }
}
