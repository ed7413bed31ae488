// The lines that the audio player shows for a file. tags is null until they are read.

import { splitExtension } from '#src/core/library/names.js'

export function getTrackTitle (file, tags) {
  return tags?.title ?? splitExtension(file.name).stem
}

// "Harbour Tapes · Night Crossings". A self-titled album is named once.
export function formatCredits (tags) {
  return [...new Set([tags?.artist, tags?.album])].filter(Boolean).join(' · ')
}

// "FLAC · 44.1 kHz · 16-bit" for lossless audio, "MP3 · 44.1 kHz · 192 kbps" for the rest.
export function formatAudioFormat (file, tags) {
  const { sampleRateHz, bitDepth, bitsPerSecond } = tags ?? {}
  const sampleRate = sampleRateHz && `${Number((sampleRateHz / 1000).toFixed(2))} kHz`
  const resolution = bitDepth ? `${bitDepth}-bit` : bitsPerSecond && `${Math.round(bitsPerSecond / 1000)} kbps`
  return [file.format.toUpperCase(), sampleRate, resolution].filter(Boolean).join(' · ')
}
