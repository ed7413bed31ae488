// Removes vault data from the API cache. The entries that provably hold none are put back
// in the same task, so that a screen outside the vault, such as a playing film, is not interrupted.
// A query returns vault data only for the id of a vault item, so the ids in an entry's cache key decide.

import { api } from '#src/store/api.js'

const ID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g

// These bound the work, whatever the cache holds. Exceeding one only makes an entry load again.
const MAX_ENTRY_COUNT = 100
const MAX_CACHE_KEY_LENGTH = 4000
const MAX_CHILD_COUNT = 25

/** Returns the file and directory records in `value`, reading only the start of each array. */
function findItems (value) {
  if (value === null || typeof value !== 'object') return []
  if ('isVault' in value) return [value]
  return (Array.isArray(value) ? value.slice(0, MAX_CHILD_COUNT) : Object.values(value)).flatMap(findItems)
}

function listCandidateEntries (state) {
  return Object.entries(state[api.reducerPath].queries)
    .filter(([cacheKey, { status }]) => status === 'fulfilled' && cacheKey.length <= MAX_CACHE_KEY_LENGTH)
    .slice(-MAX_ENTRY_COUNT)
    .map(([cacheKey, { endpointName, originalArgs, data }]) => ({
      argumentIds: cacheKey.match(ID_PATTERN) ?? [],
      items: findItems([originalArgs, data]),
      upsert: { endpointName, arg: originalArgs, value: data }
    }))
}

/** `movedFileIds` have just moved to the vault, although the cache still says otherwise. */
export function dropVaultData (movedFileIds = []) {
  return (dispatch, getState) => {
    const entries = listCandidateEntries(getState())
    const nonVaultIds = new Set(entries.flatMap(({ items }) => items).filter(item => !item.isVault).map(item => item.id))
    for (const fileId of movedFileIds) nonVaultIds.delete(fileId)
    const nonVaultEntries = entries.filter(({ argumentIds, items }) => (
      argumentIds.every(id => nonVaultIds.has(id)) && items.every(item => !item.isVault)
    ))

    dispatch(api.util.resetApiState())
    dispatch(api.util.upsertQueryEntries(nonVaultEntries.map(({ upsert }) => upsert)))
  }
}
