// Opens the library. This is an API of its own, because locking the vault resets the main one.

import { createApi } from '@reduxjs/toolkit/query/react'

import { openLibrary } from '#src/core/library/open-library.js'
import { runLibraryOperation } from '#src/store/api.js'

export const launchApi = createApi({
  reducerPath: 'launchApi',
  baseQuery: runLibraryOperation,
  keepUnusedDataFor: Infinity,
  endpoints: build => ({
    openLibrary: build.query({ query: () => openLibrary })
  })
})

export const { useOpenLibraryQuery } = launchApi
