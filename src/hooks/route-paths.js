// The path of each route. Paths hold ids, never names.

import { createSearchParams } from 'react-router-native'

export const INBOX_PATH = '/inbox'
export const BROWSE_PATH = '/browse'
export const VAULT_PATH = '/browse/vault'
export const SEARCH_PATH = '/search'
export const STORAGE_PATH = '/storage'
export const DUPLICATES_PATH = '/storage/duplicates'
export const SETTINGS_PATH = '/settings'
export const LICENSES_PATH = '/settings/licenses'
export const PRIVACY_PATH = '/settings/privacy'
export const PLAYER_PATH = '/player'

export const getDirectoryPath = directoryId => `/browse/directory/${directoryId}`
export const getCategoryPath = categoryId => `/browse/category/${categoryId}`
export const getCollectionPath = collectionId => `/browse/collection/${collectionId}`

// Objects are written as JSON; absent values are left out.
function appendQuery (pathname, values) {
  const entries = Object.entries(values)
    .filter(([, value]) => value != null)
    .map(([name, value]) => [name, typeof value === 'object' ? JSON.stringify(value) : value])
  return entries.length > 0 ? `${pathname}?${createSearchParams(entries)}` : pathname
}

export function getViewerPath (fileId, { listing, position, term } = {}) {
  return appendQuery(`/view/${fileId}`, { listing, position, term })
}

// With neither typeGroup nor directoryId, the list shows the largest files.
export function getStorageListPath ({ typeGroup, directoryId } = {}) {
  return appendQuery('/storage/list', { typeGroup, directoryId })
}
