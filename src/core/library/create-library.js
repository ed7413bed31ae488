// The context that every core function receives as its first argument.

import { createDatabase } from '#src/core/database/create-database.js'
import { markDatabaseDamaged } from '#src/core/database/open-database.js'
import { createEmitter } from '#src/core/utilities/create-emitter.js'
import { createMutex } from '#src/core/utilities/create-mutex.js'

/**
 * Events: itemsChanged, filesDeleted ({ fileIds }), filesMovedToVault ({ fileIds }), and those of vault/vault-lock.js.
 * runExclusive is the library lock, held by each operation that reads the tree and then changes it.
 */
export function createLibrary (platform) {
  const library = {
    platform,
    fileSystem: platform.fileSystem,
    database: createDatabase(platform.database, { onCorruption: () => markDatabaseDamaged(library) }),
    // Set by openLibrary: on iOS the App Group's path is only known asynchronously.
    paths: null,
    events: createEmitter(),
    isVaultUnlocked: false,
    runExclusive: createMutex(),
    getTime: () => Date.now()
  }
  return library
}
