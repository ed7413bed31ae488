// The RTK Query API. An endpoint's `query` returns a function of the library, which the base query runs.
// Invalidation waits for running endpoints, so long work belongs in a job, not in an endpoint.

import { createApi } from '@reduxjs/toolkit/query/react'

import { serializeError } from '#src/core/errors.js'

export async function runLibraryOperation (operation, { extra }) {
  try {
    return { data: await operation(extra.library) ?? null }
  } catch (error) {
    return { error: serializeError(error) }
  }
}

export const api = createApi({ baseQuery: runLibraryOperation, tagTypes: ['Items'], endpoints: () => ({}) })

/** Turns coreFunction(library, args) into an endpoint's `query`. */
export const toQuery = coreFunction => args => library => coreFunction(library, args)

/** An endpoint whose result depends on files or directories. */
export const defineItemQuery = coreFunction => ({ query: toQuery(coreFunction), providesTags: ['Items'] })
