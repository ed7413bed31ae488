// Search results and the state of the index. Each query has its own cache entry, so a late result cannot replace a newer one.

import { getIndexStatus, rebuildSearchIndex } from '#src/core/search/index-maintenance.js'
import { listRecentFiles } from '#src/core/search/list-recent-files.js'
import { searchContent } from '#src/core/search/search-content.js'
import { searchNames } from '#src/core/search/search-names.js'
import { api } from '#src/store/api.js'

// Typing creates a cache entry for each key press.
const KEEP_UNUSED_SECONDS = 10

const definePagedQuery = (readPage, providesTags) => ({
  infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: page => page.nextOffset },
  query: ({ queryArg, pageParam }) => library => readPage(library, { ...queryArg, offset: pageParam }),
  keepUnusedDataFor: KEEP_UNUSED_SECONDS,
  providesTags
})

const searchApi = api.enhanceEndpoints({ addTagTypes: ['SearchIndex'] }).injectEndpoints({
  endpoints: build => ({
    listRecentFiles: build.infiniteQuery(definePagedQuery(listRecentFiles, ['Items'])),
    searchNames: build.infiniteQuery(definePagedQuery(searchNames, ['Items'])),
    searchContent: build.infiniteQuery(definePagedQuery(searchContent, ['Items', 'SearchIndex'])),
    getIndexStatus: build.query({ query: () => getIndexStatus, providesTags: ['Items', 'SearchIndex'] }),
    rebuildSearchIndex: build.mutation({ query: () => rebuildSearchIndex, invalidatesTags: ['SearchIndex'] })
  })
})

export const invalidateSearchIndex = () => searchApi.util.invalidateTags(['SearchIndex'])

export const {
  useGetIndexStatusQuery,
  useListRecentFilesInfiniteQuery,
  useRebuildSearchIndexMutation,
  useSearchContentInfiniteQuery,
  useSearchNamesInfiniteQuery
} = searchApi
