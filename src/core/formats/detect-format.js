// Decides a file's format by its extension, and by its content where the extension does not tell.

import { getExtension, splitExtension } from '#src/core/library/names.js'

import { FILE_FORMATS, findFormatByExtension } from './file-formats.js'
import { findFormatBySignature, SIGNATURE_LENGTH } from './signatures.js'

// TypeScript sources and MPEG transport streams share these.
const AMBIGUOUS_EXTENSIONS = ['ts', 'mts']

// Formats that the iOS photo picker labels "jpg".
const MISLABELLED_PHOTO_FORMATS = ['heic', 'dng', 'cr2', 'tiff', 'webp', 'bmp']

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

export async function correctPhotoExtension (fileSystem, { name, path }) {
  if (findFormatByExtension(getExtension(name)) !== 'jpeg') return name
  const format = await readSignatureFormat(fileSystem, path)
  if (!MISLABELLED_PHOTO_FORMATS.includes(format)) return name
  return `${splitExtension(name).stem}.${FILE_FORMATS[format].extensions[0]}`
}
