// Reads a media file's tags, stream format and track list through ranged reads.

import { getArtist, getCover, parseFromTokenizer, TrackType } from 'music-metadata'
import { AbstractRandomAccessTokenizer, EndOfStreamError, ReadAheadTokenizer } from 'strtok3/core'

const WINDOW_SIZE_BYTES = 64 * 1024
const MAX_READ_BYTES = 24 * 1024 * 1024
// Ogg and raw AAC state no duration in their headers. Larger files get theirs from the media engine.
const MAX_DURATION_SCAN_BYTES = 1024 * 1024
const MAX_TEXT_LENGTH = 255

const TRACK_TYPE_NAMES = { [TrackType.video]: 'video', [TrackType.audio]: 'audio', [TrackType.subtitle]: 'subtitle' }

class RangedReadTokenizer extends AbstractRandomAccessTokenizer {
  constructor (fileSystem, { path, sizeBytes, mimeType }) {
    super()
    this.fileInfo = { size: sizeBytes, mimeType }
    this.fileSystem = fileSystem
    this.path = path
    this.readByteCount = 0
  }

  async readAt (target, { position, length, mayBeLess }) {
    const availableLength = Math.max(0, Math.min(length, this.fileInfo.size - position))
    if (availableLength < length && !mayBeLess) throw new EndOfStreamError()
    if (availableLength === 0) return 0

    this.readByteCount += availableLength
    if (this.readByteCount > MAX_READ_BYTES) throw new Error(`readTags: the metadata of ${this.path} exceeds ${MAX_READ_BYTES} bytes`)
    const bytes = await this.fileSystem.readBytes(this.path, { position, length: availableLength })
    target.set(bytes)
    return bytes.length
  }
}

const toText = value => value?.trim().slice(0, MAX_TEXT_LENGTH) || null

const toTrack = track => ({
  type: TRACK_TYPE_NAMES[track.type],
  language: toText(track.language),
  name: toText(track.name),
  codec: toText(track.codecName),
  channelCount: track.audio?.channels ?? null,
  isDefault: track.flagDefault ?? false,
  isForced: track.flagForced ?? false
})

// Rejects for a container that music-metadata does not support, such as FLV.
export async function readTags (fileSystem, source, { skipsPicture = false } = {}) {
  const tokenizer = new ReadAheadTokenizer(new RangedReadTokenizer(fileSystem, source), { windowSize: WINDOW_SIZE_BYTES })
  const metadata = await parseFromTokenizer(tokenizer, {
    duration: source.sizeBytes <= MAX_DURATION_SCAN_BYTES,
    id3v23Separator: '',
    maxMemoryAllocation: MAX_READ_BYTES,
    skipCovers: skipsPicture,
    skipPostHeaders: true
  })
  const { common, format } = metadata
  const cover = getCover(metadata)
  const durationSeconds = format.containerDuration ?? format.duration

  return {
    title: toText(common.title),
    artist: toText(getArtist(common) ?? common.albumArtist),
    album: toText(common.album),
    durationMs: Number.isFinite(durationSeconds) && durationSeconds > 0 ? Math.round(durationSeconds * 1000) : null,
    sampleRateHz: format.sampleRate ?? null,
    bitDepth: format.lossless ? format.bitsPerSample ?? null : null,
    bitsPerSecond: format.bitrate ? Math.round(format.bitrate) : null,
    picture: cover && { bytes: cover.data, mimeType: cover.format },
    tracks: metadata.tracks.filter(track => track.type in TRACK_TYPE_NAMES).map(toTrack)
  }
}
