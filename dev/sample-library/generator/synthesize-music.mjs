// A small synthesizer: plucked arpeggios over a four-chord progression.

import { writeFileSync } from 'node:fs'

import { getTemporaryPath } from './tools.mjs'

const SAMPLE_RATE = 44100
const NOTE_SECONDS = 3
const FADE_SECONDS = 3
// Semitones above the root note.
const CHORDS = [[0, 7, 12, 16, 19], [-3, 4, 9, 12, 16], [-7, 0, 5, 9, 16], [-5, 2, 7, 11, 14]]
const ARPEGGIO = [0, 2, 3, 4, 1, 3, 2, 3]

function addNote (samples, { startSeconds, midiNote, gain }) {
  const angularFrequency = 2 * Math.PI * 440 * 2 ** ((midiNote - 69) / 12)
  const startIndex = Math.round(startSeconds * SAMPLE_RATE)
  const endIndex = Math.min(samples.length, startIndex + NOTE_SECONDS * SAMPLE_RATE)
  for (let index = startIndex; index < endIndex; index++) {
    const seconds = (index - startIndex) / SAMPLE_RATE
    const envelope = Math.min(1, seconds / 0.012) * Math.exp(-1.4 * seconds) * (1 - seconds / NOTE_SECONDS)
    const overtone = 0.35 * Math.exp(-3 * seconds) * Math.sin(2 * angularFrequency * seconds)
    samples[index] += gain * envelope * (Math.sin(angularFrequency * seconds) + overtone)
  }
}

// Returns the ffmpeg arguments that read the music as one input.
export function synthesizeMusic ({ durationSeconds, rootNote, stepSeconds }) {
  const samples = new Float32Array(durationSeconds * SAMPLE_RATE)
  for (let stepIndex = 0; stepIndex * stepSeconds < durationSeconds - FADE_SECONDS; stepIndex++) {
    const chord = CHORDS[Math.floor(stepIndex / ARPEGGIO.length) % CHORDS.length]
    const startSeconds = stepIndex * stepSeconds
    addNote(samples, { startSeconds, midiNote: rootNote + chord[ARPEGGIO[stepIndex % ARPEGGIO.length]], gain: 0.13 })
    if (stepIndex % ARPEGGIO.length === 0) addNote(samples, { startSeconds, midiNote: rootNote + chord[0] - 12, gain: 0.16 })
  }
  const path = getTemporaryPath(`music-${durationSeconds}-${rootNote}.pcm`)
  writeFileSync(path, samples)
  return ['-f', 'f32le', '-ar', SAMPLE_RATE, '-ac', 1, '-i', path]
}
