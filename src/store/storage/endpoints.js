// Endpoints for storage analysis. A duplicate scan invalidates the tag Duplicates.

import { getDuplicateTotals, listDuplicateGroups } from '#src/core/storage/duplicate-groups.js'
import { getStorageTotals, listLargestDirectories, listLargestFiles } from '#src/core/storage/storage-usage.js'
import { api } from '#src/store/api.js'

async function getStorageOverview (library) {
  return {
    ...await getStorageTotals(library),
    largestFiles: await listLargestFiles(library),
    largestDirectories: await listLargestDirectories(library)
  }
}

const storageApi = api.enhanceEndpoints({ addTagTypes: ['Duplicates'] }).injectEndpoints({
  endpoints: build => ({
    getStorageOverview: build.query({ query: () => getStorageOverview, providesTags: ['Items'] }),
    getDuplicateTotals: build.query({ query: () => getDuplicateTotals, providesTags: ['Items', 'Duplicates'] }),
    listDuplicateGroups: build.query({ query: () => listDuplicateGroups, providesTags: ['Items', 'Duplicates'] })
  })
})

export const invalidateDuplicates = () => storageApi.util.invalidateTags(['Duplicates'])

export const { useGetStorageOverviewQuery, useGetDuplicateTotalsQuery, useListDuplicateGroupsQuery } = storageApi
