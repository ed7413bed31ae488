// Keeps stream manifests away from libVLC, which recognizes one by its content under any file name and then
// downloads what it lists. No libVLC option turns that off, and iOS has no network permission to withhold.

import { fileSystem } from '#src/platform/file-system.js'

const HEADER_LENGTH = 2048
const MAX_TAG_COUNT = 16
const ID3_HEADER_LENGTH = 10
const ID3_FOOTER_FLAG = 0x10
const APE_HEADER_LENGTH = 32

// HLS, SDP and the XML of DASH, Smooth Streaming and HDS.
const MANIFEST_PATTERN = /^(\xef\xbb\xbf|\xff\xfe|\xfe\xff)?\s*(#EXTM3U|v=0|<[?!]|<[\w:]*(MPD|SmoothStreamingMedia|manifest))/
const WHITESPACE_PATTERN = /^\s+$/

const toLatin1 = bytes => String.fromCharCode(...bytes)

// libVLC skips these tags before it probes.
function getTagLength (header) {
  const text = toLatin1(header.subarray(0, 8))
  if (text.startsWith('ID3')) {
    const bodyLength = header.subarray(6, 10).reduce((length, byte) => length * 128 + byte, 0)
    return bodyLength + ID3_HEADER_LENGTH * (header[5] & ID3_FOOTER_FLAG ? 2 : 1)
  }
  if (text === 'APETAGEX') return header.subarray(12, 16).reduceRight((length, byte) => length * 256 + byte, 0) + APE_HEADER_LENGTH
  return 0
}

// libVLC inflates gzip and zlib data before it probes. No media format begins like them.
function isDeflated ([firstByte, secondByte]) {
  return (firstByte === 0x1f && secondByte === 0x8b) || ((firstByte & 0x8f) === 0x08 && (firstByte * 256 + secondByte) % 31 === 0)
}

// Without its NUL bytes, ASCII in UTF-16 matches too.
function mayBeManifest (header) {
  const text = toLatin1(header.filter(byte => byte !== 0))
  return isDeflated(header) || MANIFEST_PATTERN.test(text) || (text.length >= HEADER_LENGTH / 2 && WHITESPACE_PATTERN.test(text))
}

/** Rejects if libVLC could take the file at `path` for the manifest of a network stream. */
export async function assertLocalMedia (path) {
  let position = 0
  for (let tagCount = 0; tagCount <= MAX_TAG_COUNT; tagCount++) {
    const header = await fileSystem.readBytes(path, { position, length: HEADER_LENGTH })
    if (mayBeManifest(header)) break
    const tagLength = getTagLength(header)
    if (tagLength === 0) return
    position += tagLength
  }
  throw new Error(`assertLocalMedia: path ${path} may hold a stream manifest at position ${position}`)
}
