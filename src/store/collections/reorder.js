// Reorders a collection optimistically: a dropped row must be at its new index in the next render.

import { libraryApi } from '#src/store/library/endpoints.js'

import { collectionsApi } from './endpoints.js'

export const getCollectionListing = collectionId => ({ source: { type: 'collection', collectionId } })

function moveCachedItem ({ pages }, { fileId, toIndex }) {
  const items = pages.flatMap(page => page.items)
  const fromIndex = items.findIndex(item => item.id === fileId)
  if (fromIndex < 0 || toIndex >= items.length) return
  items.splice(toIndex, 0, ...items.splice(fromIndex, 1))
  for (const page of pages) page.items = items.splice(0, page.items.length)
}

/** The mutation invalidates the listing whether it succeeds or fails, which also undoes a failed move. */
export function reorderCollectionFile ({ collectionId, fileId, toIndex }) {
  return dispatch => {
    const queryArgs = { listing: getCollectionListing(collectionId) }
    dispatch(libraryApi.util.updateQueryData('listItems', queryArgs, data => moveCachedItem(data, { fileId, toIndex })))
    return dispatch(collectionsApi.endpoints.moveCollectionFile.initiate({ collectionId, fileId, toIndex }, { track: false })).unwrap()
  }
}
