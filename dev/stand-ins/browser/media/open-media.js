// Probes a media file and converts it, where needed, to something that Chromium plays.

import { convertMedia, probeMedia } from '../ffmpeg.js'
import { listTracks } from './list-tracks.js'

const MAX_CACHED_FILE_COUNT = 8
const DIRECT_CONTAINER_PATTERN = /^(matroska|mov|flac|ogg|mp3|aac|wav)\b/
const DIRECT_VIDEO_CODECS = ['h264', 'vp8', 'vp9', 'av1']
const DIRECT_AUDIO_CODECS = ['aac', 'mp3', 'flac', 'vorbis', 'opus', 'pcm_s16le', 'pcm_s24le']
const H264_ARGUMENTS = ['libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p', '-vf', 'pad=ceil(iw/2)*2:ceil(ih/2)*2']

const mediaPromisesByPath = new Map()

function getCached (cache, key, createValue) {
  if (!cache.has(key)) cache.set(key, createValue())
  return cache.get(key)
}

async function convertToMp4 (bytes, videoStream, audioStream) {
  const outputArguments = []
  if (videoStream) outputArguments.push('-map', `0:${videoStream.index}`, '-c:v', ...videoStream.codec_name === 'h264' ? ['copy'] : H264_ARGUMENTS)
  if (audioStream) outputArguments.push('-map', `0:${audioStream.index}`, '-c:a', audioStream.codec_name === 'aac' ? 'copy' : 'aac')
  return new Blob([await convertMedia(bytes, { inputArguments: ['-fflags', '+genpts'], outputArguments, outputName: 'output.mp4' })])
}

// Resolves with null for a bitmap track or an invalid file; libVLC reports no error for either.
export function convertToWebVtt (bytes, streamIndex = 0) {
  return convertMedia(bytes, { outputArguments: ['-map', `0:${streamIndex}`], outputName: 'output.vtt' })
    .then(output => new Blob([output], { type: 'text/vtt' }), () => null)
}

async function loadMedia (fileSystem, path) {
  const bytes = fileSystem.getBytes(path)
  const probe = await probeMedia(bytes)
  const videoStream = probe.streams.find(stream => stream.codec_type === 'video' && !stream.disposition.attached_pic)
  const audioTracks = listTracks(probe, 'audio')
  const durationMs = Math.round(probe.format.duration * 1000)
  if (!(durationMs > 0) || (!videoStream && audioTracks.length === 0)) throw new Error(`MediaView: path ${path} has no playable stream`)

  // Chromium plays only a file's first audio track.
  const canPlayDirectly = audioTrack => DIRECT_CONTAINER_PATTERN.test(probe.format.format_name) &&
    (!videoStream || DIRECT_VIDEO_CODECS.includes(videoStream.codec_name)) &&
    (!audioTrack || (audioTrack === audioTracks[0] && DIRECT_AUDIO_CODECS.includes(audioTrack.stream.codec_name)))

  const blobsByTrack = new Map()
  return {
    durationMs,
    audioTracks,
    textTracks: listTracks(probe, 'subtitle').map(track => ({
      ...track,
      loadBlob: () => getCached(blobsByTrack, track, () => convertToWebVtt(bytes, track.stream.index))
    })),
    loadBlob: audioTrack => getCached(blobsByTrack, audioTrack, async () =>
      canPlayDirectly(audioTrack) ? new Blob([bytes]) : convertToMp4(bytes, videoStream, audioTrack?.stream))
  }
}

export async function openMedia (fileSystem, path) {
  if (!await fileSystem.exists(path)) throw new Error(`MediaView: path ${path} does not exist`)
  const mediaPromise = getCached(mediaPromisesByPath, path, () => loadMedia(fileSystem, path))
  if (mediaPromisesByPath.size > MAX_CACHED_FILE_COUNT) mediaPromisesByPath.delete(mediaPromisesByPath.keys().next().value)
  return mediaPromise
}
