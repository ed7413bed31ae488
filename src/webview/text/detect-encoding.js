// Names the encoding of a text file with a label of the WHATWG Encoding Standard.

import { chardet } from 'jschardet'

// The encodings that the decoder supports: the detector's name for each, and the decoder's label.
const LABELS_BY_DETECTOR_NAME = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16le', // Reported for a byte order mark, which overrides the label.
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  big5hkscs: 'big5',
  gb18030: 'gb18030',
  cp932: 'shift_jis',
  shift_jis_2004: 'shift_jis',
  euc_jis_2004: 'euc-jp',
  iso2022_jp_2: 'iso-2022-jp',
  cp949: 'euc-kr',
  euc_kr: 'euc-kr',
  cp866: 'ibm866',
  cp874: 'windows-874',
  'koi8-r': 'koi8-r',
  'koi8-u': 'koi8-u',
  'mac-cyrillic': 'x-mac-cyrillic',
  'mac-roman': 'macintosh',
  ...Object.fromEntries([0, 1, 2, 3, 4, 5, 6, 7, 8].map(digit => [`cp125${digit}`, `windows-125${digit}`])),
  ...Object.fromEntries([2, 5, 6, 7, 8, 13, 15].map(part => [`iso8859-${part}`, `iso-8859-${part}`]))
}

const DETECTOR_OPTIONS = { compatNames: false, includeEncodings: Object.keys(LABELS_BY_DETECTOR_NAME) }

export function detectEncoding (bytes) {
  // The detector names no encoding for binary data.
  return LABELS_BY_DETECTOR_NAME[chardet.detect(bytes, DETECTOR_OPTIONS).encoding ?? 'utf-8']
}
