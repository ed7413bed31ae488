// Where bytes live. Everything that belongs to a vault file stays under vault/.

import { getExtension } from './names.js'

const VAULT_PREFIX = 'vault/'
const DATABASE_NAME = 'sheaf.db'

export function isVaultPath (relativePath) {
  return relativePath.startsWith(VAULT_PREFIX)
}

/** The native viewers only ever see this ASCII name. */
export function getStoredRelativePath ({ id, name, isVault }) {
  const extension = getExtension(name)
  return `${isVault ? VAULT_PREFIX : 'files/'}${id}.${/^[a-z0-9]+$/.test(extension) ? extension : 'bin'}`
}

export function getParentPath (path) {
  return path.slice(0, path.lastIndexOf('/'))
}

export function createPaths ({ storeDirectory, cacheDirectory }) {
  const vaultDirectory = `${storeDirectory}/vault`
  const getStoreRoot = isVault => isVault ? vaultDirectory : storeDirectory
  const getCacheRoot = isVault => isVault ? vaultDirectory : cacheDirectory
  const resolvePath = relativePath => `${storeDirectory}/${relativePath}`
  const getThumbnailDirectory = ({ isVault }) => `${getCacheRoot(isVault)}/thumbnails`
  const getDerivedRoot = ({ isVault }) => `${getCacheRoot(isVault)}/derived`
  const getDerivedDirectory = file => `${getDerivedRoot(file)}/${file.id}`

  return {
    storeDirectory,
    cacheDirectory,
    databasePath: `${storeDirectory}/${DATABASE_NAME}`,
    // Android shares files only from the cache directory, so copies of vault files go here too.
    getShareDirectory: ({ isVault } = {}) => `${cacheDirectory}/share${isVault ? '/vault' : ''}`,
    resolvePath,
    getFilesDirectory: ({ isVault }) => isVault ? vaultDirectory : `${storeDirectory}/files`,
    getPendingDirectory: ({ isVault }) => `${getStoreRoot(isVault)}/pending-imports`,
    getStagingDirectory: ({ isVault }) => `${getStoreRoot(isVault)}/staging`,
    getThumbnailDirectory,
    getDerivedRoot,
    getDerivedDirectory,
    getFilePath: file => resolvePath(file.relativePath),
    getThumbnailPath: file => `${getThumbnailDirectory(file)}/${file.id}.jpg`,
    getDerivedPath: (file, name) => `${getDerivedDirectory(file)}/${name}`
  }
}
