// Decodes the names of zip entries. One that is not flagged as UTF-8 is in the code page of the system that wrote it.

import { utils as codePages } from '@e965/xlsx/dist/cpexcel'
import { chardet } from 'jschardet'

const CODE_PAGES_BY_DETECTOR_NAME = { 'utf-8': 65001, cp437: 437, cp866: 866, cp932: 932, gb18030: 936, cp949: 949, big5hkscs: 950 }
const DETECTOR_OPTIONS = { compatNames: false, includeEncodings: Object.keys(CODE_PAGES_BY_DETECTOR_NAME) }

const toBytes = byteString => Uint8Array.from(byteString, character => character.charCodeAt(0))

/** Each of `rawNames` has one character for each byte. They are detected together, since one name is too little evidence. */
export async function decodeEntryNames (bytes, { rawNames, isUtf8 }) {
  // CP437 is the format's default.
  const encoding = isUtf8 ? 'utf-8' : chardet.detect(toBytes(rawNames.join('\n')), DETECTOR_OPTIONS).encoding ?? 'cp437'
  return rawNames.map(rawName => codePages.decode(CODE_PAGES_BY_DETECTOR_NAME[encoding], [...toBytes(rawName)]))
}
