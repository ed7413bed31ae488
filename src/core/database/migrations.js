// Numbered migrations. PRAGMA user_version is the count of those that have run.
// A released migration never changes: append a new one.

import { AppError } from '#src/core/errors.js'

import { audioStatements } from './schema/audio.js'
import { collectionStatements } from './schema/collections.js'
import { libraryStatements } from './schema/library.js'
import { providerStatements } from './schema/provider.js'
import { searchStatements } from './schema/search.js'
import { storageStatements } from './schema/storage.js'
import { videoStatements } from './schema/video.js'

const MIGRATIONS = [
  [libraryStatements, collectionStatements, audioStatements, videoStatements, searchStatements, storageStatements, providerStatements].flat()
]

async function getSchemaVersion (database) {
  const [row] = await database.query('PRAGMA user_version')
  return row.user_version
}

export async function migrateDatabase (database) {
  const schemaVersion = await getSchemaVersion(database)
  if (schemaVersion > MIGRATIONS.length) {
    throw new AppError('SCHEMA_TOO_NEW', `migrateDatabase: user_version ${schemaVersion} exceeds ${MIGRATIONS.length}`, {
      userMessage: 'This library was saved by a newer version of Sheaf. Update the app to open it.'
    })
  }
  for (let version = schemaVersion; version < MIGRATIONS.length; version++) {
    const statements = [...MIGRATIONS[version], `PRAGMA user_version = ${version + 1}`]
    await database.executeBatch(statements.map(sql => ({ sql })))
  }
}
