// Finds an Office file's real format, which its extension often misstates, and decrypts it when it has a password.

import { unzipSync } from 'fflate'

import { AppError } from '#src/core/errors.js'
import { MAX_UNPACKED_BYTES, MEGABYTE } from '#src/core/offline-page/limits.js'

const PACKAGE_FORMATS_BY_DIRECTORY = { word: 'docx', xl: 'xlsx', ppt: 'pptx' }

const startsWith = (bytes, signature) => [...signature].every((character, index) => bytes[index] === character.charCodeAt(0))

// Excel also opens HTML, XML and delimited text under the extension .xls, and BIFF records outside a container.
function isBareSpreadsheet (bytes) {
  return bytes.length > 0 && (bytes[0] === 0x09 || startsWith(bytes, '\xff\xfe') || !bytes.subarray(0, 512).includes(0))
}

function openPackage (bytes) {
  let unpackedBytes = 0
  let format
  // The filter sees each entry's header and lets none be inflated.
  unzipSync(bytes, {
    filter ({ name, originalSize }) {
      unpackedBytes += originalSize
      format ??= Object.entries(PACKAGE_FORMATS_BY_DIRECTORY).find(([directory]) => name.startsWith(`${directory}/`))?.[1]
      return false
    }
  })
  if (format === undefined) throw new AppError('CORRUPT_FILE', 'openPackage: the zip has no word/, xl/ or ppt/ entry')
  if (unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new AppError('TOO_LARGE', `openPackage: unpackedBytes ${unpackedBytes} exceeds ${MAX_UNPACKED_BYTES}`, {
      userMessage: `It unpacks to more than the ${MAX_UNPACKED_BYTES / MEGABYTE} MB that Sheaf previews.`
    })
  }
  return { bytes, format }
}

// Returns { bytes, format }.
export async function openOfficeFile (bytes, { format, password }) {
  if (startsWith(bytes, 'PK')) return openPackage(bytes)
  if (startsWith(bytes, '{\\rtf')) return { bytes, format: 'rtf' }
  if (startsWith(bytes, '\xd0\xcf\x11\xe0')) {
    const { inspectCompoundFile } = await import('../office/inspect-compound-file.js')
    const { packageBytes, legacyFormat } = inspectCompoundFile(bytes, password)
    return packageBytes ? openPackage(packageBytes) : { bytes, format: legacyFormat }
  }
  if (format === 'xls' && isBareSpreadsheet(bytes)) return { bytes, format }
  throw new AppError('CORRUPT_FILE', `openOfficeFile: the ${bytes.length} bytes have no signature of format "${format}"`)
}
