// Builds silent WAV files, optionally with an ID3 tag, for the audio tests and screenshots.

const SAMPLE_RATE_HZ = 8000
const SILENT_SAMPLE = 128
const UTF8_ENCODING = 3
const FRONT_COVER_TYPE = 3

function createChunk (id, body) {
  const header = Buffer.alloc(8, id)
  header.writeUInt32LE(body.length, 4)
  return Buffer.concat([header, body, Buffer.alloc(body.length % 2)])
}

const encodeSyncsafe = size => Buffer.from([21, 14, 7, 0].map(shift => (size >> shift) & 0x7f))

function createFrame (id, ...parts) {
  const body = Buffer.concat([[UTF8_ENCODING], ...parts].map(part => Buffer.from(part)))
  return Buffer.concat([Buffer.from(id), encodeSyncsafe(body.length), Buffer.alloc(2), body])
}

function createId3Chunks ({ title, artist, pictureBytes }) {
  const frames = Buffer.concat([
    title && createFrame('TIT2', title),
    artist && createFrame('TPE1', artist),
    pictureBytes && createFrame('APIC', 'image/png\0', [FRONT_COVER_TYPE, 0], pictureBytes)
  ].filter(Boolean))
  return frames.length === 0 ? [] : [createChunk('id3 ', Buffer.concat([Buffer.from('ID3\x04\0\0'), encodeSyncsafe(frames.length), frames]))]
}

export function createWav ({ durationMs = 1000, ...tags } = {}) {
  // PCM, mono, 8 bits for each sample.
  const format = Buffer.from([1, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 0, 8, 0])
  format.writeUInt32LE(SAMPLE_RATE_HZ, 4)
  format.writeUInt32LE(SAMPLE_RATE_HZ, 8)
  const samples = Buffer.alloc(durationMs * SAMPLE_RATE_HZ / 1000, SILENT_SAMPLE)
  return createChunk('RIFF', Buffer.concat([Buffer.from('WAVE'), createChunk('fmt ', format), createChunk('data', samples), ...createId3Chunks(tags)]))
}
