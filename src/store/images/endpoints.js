// What the image viewer reads besides file records. A file's bytes never change, so nothing invalidates it.

import { getTiffPageCount } from '#src/core/images/display-image.js'
import { api, toQuery } from '#src/store/api.js'

export const { useGetTiffPageCountQuery } = api.injectEndpoints({
  endpoints: build => ({
    getTiffPageCount: build.query({ query: toQuery(getTiffPageCount) })
  })
})
