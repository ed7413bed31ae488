// Tells an Office 97-2003 file from an encrypted newer one, and decrypts the latter.

import { createDataView, openCompoundFile } from './compound-file.js'
import { decryptPackage } from './decrypt-package.js'
import { createLegacyEncryptionError, createPasswordRequiredError } from './encryption-errors.js'

const DOC_ENCRYPTED_FLAG = 0x0100
const PPT_ENCRYPTED_TOKEN = 0xf3d1c4df

// Returns { packageBytes } for an encrypted package, and { legacyFormat } for any other file.
export function inspectCompoundFile (bytes, password) {
  const getStream = openCompoundFile(bytes)
  const encryptedPackage = getStream('EncryptedPackage')
  if (encryptedPackage) {
    if (password === undefined) throw createPasswordRequiredError('EncryptedPackage')
    return { packageBytes: decryptPackage({ info: getStream('EncryptionInfo'), encryptedPackage, password }) }
  }
  const wordDocument = getStream('WordDocument')
  if (wordDocument) {
    if (createDataView(wordDocument).getUint16(10, true) & DOC_ENCRYPTED_FLAG) throw createLegacyEncryptionError('doc')
    return { legacyFormat: 'doc' }
  }
  const currentUser = getStream('Current User')
  if (currentUser) {
    if (createDataView(currentUser).getUint32(12, true) === PPT_ENCRYPTED_TOKEN) throw createLegacyEncryptionError('ppt')
    return { legacyFormat: 'ppt' }
  }
  return { legacyFormat: 'xls' }
}
