// Desktop libVLC 3.0 fetches the listed URL for a manifest, also as UTF-16, behind an ID3 tag or gzipped.

import { deflateSync, gzipSync } from 'node:zlib'

import { fileSystem } from '#src/platform/file-system.js'
import { assertLocalMedia } from '#src/platform/vlc/assert-local-media.js'

jest.mock('#src/platform/file-system.js', () => ({ fileSystem: {} }))

const HLS = '#EXTM3U\n#EXT-X-TARGETDURATION:10\n#EXTINF:9,\nhttps://example.com/a.ts\n'
const DASH = '<?xml version="1.0"?>\n<MPD xmlns="urn:mpeg:dash:schema:mpd:2011"></MPD>'
const ID3_TAG = `ID3\x03\0\0\0\0\x20\0${'\0'.repeat(4096)}`
const APE_TAG = `APETAGEX\xd0\x07\0\0\x20\0\0\0${'\0'.repeat(48)}`
const MP3_FRAME = '\xff\xfb\x90\x64\0\0\0\0'

function checkContent (content) {
  const bytes = new Uint8Array(Buffer.from(content, 'latin1'))
  fileSystem.readBytes = async (path, { position, length }) => bytes.slice(position, position + length)
  return assertLocalMedia('/files/a.mp4')
}

test.each([
  ['an HLS playlist', HLS],
  ['a DASH manifest', DASH],
  ['a DASH manifest without an XML declaration', '\n <MPD xmlns="urn:mpeg:dash:schema:mpd:2011"/>'],
  ['a DASH manifest in UTF-16', Buffer.from(`\ufeff${DASH}`, 'utf16le')],
  ['a manifest behind 4 KB of spaces', ' '.repeat(4096) + DASH],
  ['an SDP description', 'v=0\r\nm=video 5004 RTP/AVP 96\r\n'],
  ['a playlist behind an ID3 tag', ID3_TAG + HLS],
  ['a playlist behind an APE tag', APE_TAG + HLS],
  ['a playlist behind 100 tags', ID3_TAG.repeat(100) + HLS],
  ['a gzipped playlist', gzipSync(HLS)],
  ['a zlib-compressed playlist', deflateSync(HLS)]
])('rejects %s', async (_, content) => {
  await expect(checkContent(content)).rejects.toThrow('stream manifest')
})

test.each([
  ['an MP4 whose first box is 0x3c bytes long', '\0\0\0<ftypisom'],
  ['a Matroska file', '\x1a\x45\xdf\xa3\x01\0\0\0'],
  ['a transport stream', '\x47\x40\x11\x10'],
  ['an AMR file', '#!AMR\n'],
  ['an MP3 behind an ID3 tag', ID3_TAG + MP3_FRAME],
  ['an MP3 behind padding', '\0'.repeat(4096) + MP3_FRAME],
  ['an empty file', '']
])('accepts %s', async (_, content) => {
  await expect(checkContent(content)).resolves.toBeUndefined()
})
