import { getFiles } from '#src/core/library/get-items.js'
import { INBOX_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { defineItemQuery } from '#src/store/api.js'
import { libraryApi } from '#src/store/library/endpoints.js'
import { dropVaultData } from '#src/store/vault/drop-vault-data.js'
import { unlockVault } from '#src/store/vault/thunks.js'
import { importTestFile } from '#test/support/create-test-library.js'
import { createTestStore } from '#test/support/create-test-store.js'

// No endpoint of the app returns files from both sides of the vault boundary.
libraryApi.injectEndpoints({ endpoints: build => ({ getFiles: build.query(defineItemQuery(getFiles)) }) })

let store, library
beforeEach(async () => {
  ({ store, library } = await createTestStore())
  await store.dispatch(unlockVault())
})

const loadEntry = (endpointName, args) => store.dispatch(libraryApi.endpoints[endpointName].initiate(args)).unwrap()
const listCachedEndpoints = () => Object.values(store.getState().api.queries).map(entry => entry.endpointName)

// A list of ids holds no record, so only its arguments tell which side of the vault boundary it is from.
async function loadDirectory (directoryId) {
  await importTestFile(library, { name: 'a.txt', directoryId })
  await loadEntry('getAncestors', { directoryId })
  await loadEntry('listFileIds', { listing: { source: { type: 'directory', directoryId } } })
}

test('keeps the entries of a directory outside the vault', async () => {
  await loadDirectory(INBOX_DIRECTORY_ID)
  store.dispatch(dropVaultData())
  expect(listCachedEndpoints()).toEqual(['getAncestors', 'listFileIds'])
})

test('drops the entries of a vault directory', async () => {
  await loadDirectory(VAULT_DIRECTORY_ID)
  store.dispatch(dropVaultData())
  expect(listCachedEndpoints()).toEqual([])
})

test('drops the entry of a file that has just moved to the vault', async () => {
  const file = await importTestFile(library, { name: 'a.txt' })
  await loadEntry('getFile', { fileId: file.id })
  store.dispatch(dropVaultData([file.id]))
  expect(listCachedEndpoints()).toEqual([])
})

test('drops an entry whose vault item lies beyond the part of the result that is read', async () => {
  const fileIds = []
  for (let index = 0; index < 30; index++) fileIds.push((await importTestFile(library, { name: `${index}.txt` })).id)
  fileIds.push((await importTestFile(library, { name: 'secret.txt', directoryId: VAULT_DIRECTORY_ID })).id)
  await loadEntry('getFiles', { fileIds })
  store.dispatch(dropVaultData())
  expect(listCachedEndpoints()).toEqual([])
})
