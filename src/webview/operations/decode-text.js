// Turns a text file's bytes into a string. `encoding` overrides detection.

import { legacyHookDecode } from '@exodus/bytes/encoding.js'

import { detectEncoding } from '../text/detect-encoding.js'

export async function decodeText (bytes, options = {}) {
  const encoding = options.encoding ?? detectEncoding(bytes)
  return { text: legacyHookDecode(bytes, encoding), encoding }
}
