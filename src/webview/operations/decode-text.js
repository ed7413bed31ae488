// Turns a text file's bytes into a string. `encoding` overrides detection.

import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js'

import { detectEncoding } from '../text/detect-encoding.js'

export async function decodeText (bytes, options = {}) {
  const encoding = options.encoding ?? detectEncoding(bytes)
  // The decoder obeys a byte order mark over the label, and the result names the encoding that it used.
  return { text: legacyHookDecode(bytes, encoding), encoding: getBOMEncoding(bytes) ?? encoding }
}
