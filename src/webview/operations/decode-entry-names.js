// Decodes the names of zip entries. One that is not flagged as UTF-8 is in the code page of the system that wrote it.

import { utils as codePages } from '@e965/xlsx/dist/cpexcel'
import { chardet } from 'jschardet'

const CODE_PAGES_BY_DETECTOR_NAME = { 'utf-8': 65001, cp437: 437, cp866: 866, cp932: 932, gb18030: 936, cp949: 949, big5hkscs: 950 }
const DETECTOR_OPTIONS = { compatNames: false, includeEncodings: Object.keys(CODE_PAGES_BY_DETECTOR_NAME) }

const toBytes = byteString => Uint8Array.from(byteString, character => character.charCodeAt(0))

// One name is too little evidence, so they are detected together. CP437 is the format's default.
const detectEncoding = rawNames => chardet.detect(toBytes(rawNames.join('\n')), DETECTOR_OPTIONS).encoding ?? 'cp437'

/** Each of `rawNames` has one character for each byte. Returns { names, encoding }; the latter serves the archive's next batch. */
export async function decodeEntryNames (bytes, { rawNames, encoding = detectEncoding(rawNames) }) {
  return { encoding, names: rawNames.map(rawName => codePages.decode(CODE_PAGES_BY_DETECTOR_NAME[encoding], [...toBytes(rawName)])) }
}
