// Opens the database, and replaces it with a new one when it is damaged.

import { migrateDatabase } from './migrations.js'

const PRAGMAS = [
  // The share targets and file providers are other processes on the same database.
  'busy_timeout = 5000',
  'journal_mode = WAL',
  // The default differs by system. executeDurableBatch raises it where bytes depend on a commit.
  'synchronous = NORMAL',
  // 16 MB. With the default 2 MB, a bulk change writes the same index pages to the log many times.
  'cache_size = -16000',
  'foreign_keys = ON',
  // Overwrites deleted rows, such as the indexed text of a file that moves to the vault.
  'secure_delete = ON'
]

const getMarkerPath = paths => `${paths.databasePath}.damaged`

/** Asks the next launch to verify the database. A full check on every launch would grow with the library. */
export async function markDatabaseDamaged ({ fileSystem, paths }) {
  if (!await fileSystem.exists(getMarkerPath(paths))) await fileSystem.writeBytes(getMarkerPath(paths), new Uint8Array())
}

async function connect ({ database, platform }) {
  await platform.database.open()
  for (const pragma of PRAGMAS) await database.query(`PRAGMA ${pragma}`)
  await migrateDatabase(database)
}

/** Returns whether the database is intact. A damaged one stays open, so that rows can be salvaged. */
export async function connectIfIntact (library) {
  const { database, fileSystem, paths } = library
  try {
    await connect(library)
    if (!await fileSystem.exists(getMarkerPath(paths))) return true
    // quick_check would pass an index that disagrees with its table, and the same query would fail after every launch.
    const [{ integrity_check: result }] = await database.query('PRAGMA integrity_check(1)')
    if (result === 'ok') await fileSystem.remove(getMarkerPath(paths))
    return result === 'ok'
  } catch (error) {
    if (error.code !== 'DATABASE_CORRUPT') throw error
    return false
  }
}

// The damaged file still holds names, vault names among them, so it is kept in the protected directory.
async function archiveDamagedDatabase ({ fileSystem, paths, platform, getTime }) {
  await platform.database.close()
  const outputDirectory = `${paths.getFilesDirectory({ isVault: true })}/damaged-databases/${getTime()}`
  await fileSystem.makeDirectory(outputDirectory)
  for (const suffix of ['-shm', '-wal', '']) {
    const path = paths.databasePath + suffix
    if (await fileSystem.exists(path)) await fileSystem.moveFile(path, `${outputDirectory}/database${suffix}`)
  }
}

export async function replaceDatabase (library) {
  await archiveDamagedDatabase(library)
  await connect(library)
  await library.fileSystem.remove(getMarkerPath(library.paths))
}
