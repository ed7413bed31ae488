// Decides a file's format by its extension, and by its content where the extension does not tell.

import { getExtension } from '#src/core/library/names.js'

import { FILE_FORMATS, findFormatByExtension } from './file-formats.js'
import { findFormatBySignature, SIGNATURE_LENGTH } from './signatures.js'

// TypeScript sources and MPEG transport streams share these.
const AMBIGUOUS_EXTENSIONS = ['ts', 'mts']

async function readSignatureFormat (fileSystem, path) {
  return findFormatBySignature(await fileSystem.readBytes(path, { position: 0, length: SIGNATURE_LENGTH }))
}

/** Returns an entry of FILE_FORMATS. */
export async function detectFormat (fileSystem, { name, path }) {
  const extension = getExtension(name)
  if (AMBIGUOUS_EXTENSIONS.includes(extension)) {
    return await readSignatureFormat(fileSystem, path) === 'mpegts' ? FILE_FORMATS.mpegts : FILE_FORMATS.code
  }
  return FILE_FORMATS[findFormatByExtension(extension) ?? await readSignatureFormat(fileSystem, path) ?? 'unknown']
}
