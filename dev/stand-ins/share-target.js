// Stand-in for the share extension and the share activity: the same steps and SQL resources as ShareSession in ios/ and android/.

import createPendingImports from '../../src/core/database/sql/create-pending-imports.sql'
import insertPendingImport from '../../src/core/database/sql/insert-pending-import.sql'
import { INBOX_DIRECTORY_ID } from '#src/core/library/system-directories.js'

export function createFakeShareTarget ({ fileSystem, database }) {
  /** Saves all of the files or none. It works before the library has ever been opened. */
  async function shareFiles ({ files, targetDirectoryId = INBOX_DIRECTORY_ID, shouldOpen = false }) {
    const { storeDirectory } = await fileSystem.getBaseDirectories()
    const stagingDirectory = `${storeDirectory}/staging/share-${crypto.randomUUID()}`
    const items = files.map(file => ({ ...file, id: crypto.randomUUID() }))
    const getRelativePath = ({ id }) => `pending-imports/${id}`

    try {
      await fileSystem.makeDirectory(stagingDirectory)
      await fileSystem.makeDirectory(`${storeDirectory}/pending-imports`)
      for (const item of items) await fileSystem.writeBytes(`${stagingDirectory}/${item.id}`, item.bytes)
      for (const item of items) await fileSystem.moveFile(`${stagingDirectory}/${item.id}`, `${storeDirectory}/${getRelativePath(item)}`)
      await database.executeBatch([
        { sql: createPendingImports, params: [] },
        ...items.map(item => ({
          sql: insertPendingImport,
          // Native code binds every value as text.
          params: [item.id, getRelativePath(item), targetDirectoryId, item.name, shouldOpen ? '1' : '0', String(Date.now()), null]
        }))
      ])
    } catch (error) {
      for (const item of items) await fileSystem.remove(`${storeDirectory}/${getRelativePath(item)}`)
      throw error
    } finally {
      await fileSystem.remove(stagingDirectory)
    }
  }

  return { shareFiles }
}
