// Removes vault data from the API cache. The entries that provably hold none are put back
// in the same task, so that a screen outside the vault, such as a playing film, is not interrupted.

import { api } from '#src/store/api.js'

const ID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g

function findItems (value, items = []) {
  if (value === null || typeof value !== 'object') return items
  if ('isVault' in value) items.push(value)
  else for (const child of Object.values(value)) findItems(child, items)
  return items
}

/** `movedFileIds` have just moved to the vault, although the cache still says otherwise. */
export function dropVaultData (movedFileIds = []) {
  return (dispatch, getState) => {
    const entries = Object.values(getState()[api.reducerPath].queries)
      .filter(entry => entry.status === 'fulfilled')
      .map(entry => ({ ...entry, items: findItems([entry.originalArgs, entry.data]) }))

    const nonVaultIds = new Set(entries.flatMap(entry => entry.items).filter(item => !item.isVault).map(item => item.id))
    for (const fileId of movedFileIds) nonVaultIds.delete(fileId)

    const nonVaultEntries = entries.filter(({ originalArgs, items }) => {
      const argumentIds = JSON.stringify(originalArgs ?? null).match(ID_PATTERN) ?? []
      return items.every(item => !item.isVault) && argumentIds.every(id => nonVaultIds.has(id))
    })

    dispatch(api.util.resetApiState())
    dispatch(api.util.upsertQueryEntries(
      nonVaultEntries.map(({ endpointName, originalArgs, data }) => ({ endpointName, arg: originalArgs, value: data }))
    ))
  }
}
