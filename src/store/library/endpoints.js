// Endpoints for files and directories. The library's itemsChanged event invalidates them.

import { createDirectory } from '#src/core/library/create-directory.js'
import { getAncestors, getDirectory, getFile } from '#src/core/library/get-items.js'
import { listFileIds, listItems } from '#src/core/library/list-items.js'
import { renameItem } from '#src/core/library/rename-item.js'
import { getListingTotals, getSelectionTotals, getTypeTotals } from '#src/core/library/totals.js'
import { api, defineItemQuery, toQuery } from '#src/store/api.js'

export const libraryApi = api.injectEndpoints({
  endpoints: build => ({
    listItems: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: { cursor: null },
        getNextPageParam: ({ nextCursor }) => nextCursor ? { cursor: nextCursor } : undefined
      },
      query: ({ queryArg, pageParam }) => library => listItems(library, { ...queryArg, ...pageParam }),
      providesTags: ['Items']
    }),
    listFileIds: build.query(defineItemQuery(listFileIds)),
    getFile: build.query(defineItemQuery(getFile)),
    getDirectory: build.query(defineItemQuery(getDirectory)),
    getAncestors: build.query(defineItemQuery(getAncestors)),
    getSelectionTotals: build.query(defineItemQuery(getSelectionTotals)),
    getListingTotals: build.query(defineItemQuery(getListingTotals)),
    getTypeTotals: build.query(defineItemQuery(getTypeTotals)),
    createDirectory: build.mutation({ query: toQuery(createDirectory) }),
    renameItem: build.mutation({ query: toQuery(renameItem) })
  })
})

export const {
  useListItemsInfiniteQuery,
  useListFileIdsQuery,
  useGetFileQuery,
  useGetDirectoryQuery,
  useGetAncestorsQuery,
  useGetSelectionTotalsQuery,
  useGetListingTotalsQuery,
  useGetTypeTotalsQuery,
  useCreateDirectoryMutation,
  useRenameItemMutation
} = libraryApi
