// Lets the Chromium tests, the screenshots and the sample checks arrange and read the library through the app's own code.

import { createDirectory } from '#src/core/library/create-directory.js'
import { getFiles } from '#src/core/library/get-items.js'
import { importFiles } from '#src/core/library/import-files.js'
import { toFile } from '#src/core/library/records.js'
import { INBOX_DIRECTORY_ID, ROOT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { launchApi } from '#src/store/library/launch-api.js'
import { updateSettings } from '#src/store/settings.js'
import { lockVault } from '#src/store/vault/thunks.js'

export function createInspector ({ store, library }) {
  return {
    isOpen: () => launchApi.endpoints.openLibrary.select()(store.getState()).isSuccess,
    lockVault: () => store.dispatch(lockVault()),
    updateSettings: changes => store.dispatch(updateSettings(changes)),
    createDirectory: ({ name, parentId = ROOT_DIRECTORY_ID }) => createDirectory(library, { name, parentId }),

    async importFiles ({ files, directoryId = INBOX_DIRECTORY_ID }) {
      const sources = files.map(({ name, base64 }) => ({ name, writeTo: path => library.fileSystem.writeBase64(path, base64) }))
      const { fileIds } = await importFiles(library, { sources, targetDirectoryId: directoryId, importedFrom: 'picker' })
      return getFiles({ ...library, isVaultUnlocked: true }, { fileIds })
    },

    async findFiles (name) {
      return (await library.database.query('SELECT * FROM files WHERE name = ?', [name])).map(toFile)
    }
  }
}
