// The way into the vault: its root is a directory like any other, behind the lock screen.

import { Navigate } from 'react-router-native'

import { VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { getDirectoryPath } from '#src/hooks/route-paths.js'

export function VaultPage () {
  return <Navigate to={getDirectoryPath(VAULT_DIRECTORY_ID)} replace />
}
