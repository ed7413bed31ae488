// Two episodes with several audio and subtitle tracks, and two short clips. The picture is a parallax pan.

import { writeFileSync } from 'node:fs'

import { PALETTES, drawHill, drawSky, drawSun, wrapSvg } from './artwork.mjs'
import { FIRST_EPISODE_LINES, SECOND_EPISODE_LINES, formatAss, formatSrt } from './dialogue.mjs'
import { synthesizeMusic } from './synthesize-music.mjs'
import { getOutputPath, getTemporaryPath, rasterizeSvg, runFfmpeg } from './tools.mjs'

const FRAME_SIZE = { width: 854, height: 480 }
const FRAME_RATE = 24
const HILL_SPEEDS_PX_PER_SECOND = [12, 24, 48]
const EPISODE_SECONDS = 40
const CLIP_SECONDS = 8
const ROOT_NOTES = { nor: 52, eng: 59 }
const CODEC_ARGUMENTS = ['-c:v', 'libx264', '-preset', 'fast', '-crf', 25, '-g', 2 * FRAME_RATE, '-pix_fmt', 'yuv420p', '-c:a', 'aac', '-b:a', '24k']

// The track order differs, so that a preference carried between episodes has to go by language.
const EPISODES = [
  { name: 'Northern Light S01E01', palette: PALETTES.aurora, seed: 4, lines: FIRST_EPISODE_LINES, languages: ['nor', 'eng'] },
  { name: 'Northern Light S01E02', palette: PALETTES.dusk, seed: 1, lines: SECOND_EPISODE_LINES, languages: ['eng', 'nor'] }
]
const CLIPS = [
  { path: 'Inbox/Coast at dusk.mp4', palette: PALETTES.dusk, seed: 7 },
  { path: 'Clients/Fjord shoot/Reel v3.mov', palette: PALETTES.morning, seed: 2 }
]

// Returns the ffmpeg arguments for inputs 0 to 3, and for the filter that composes them into the stream [picture].
async function renderLayers (page, { palette, seed }, durationSeconds) {
  const scene = { ...FRAME_SIZE, palette, seed }
  const layers = [wrapSvg(scene, drawSky(scene) + drawSun(scene))]
  const filters = [`[0]format=yuv420p,loop=-1:1,trim=duration=${durationSeconds}[layer0]`]
  HILL_SPEEDS_PX_PER_SECOND.forEach((speed, layerIndex) => {
    const wideScene = { ...scene, width: scene.width + speed * durationSeconds }
    const outputLabel = layerIndex === HILL_SPEEDS_PX_PER_SECOND.length - 1 ? 'picture' : `layer${layerIndex + 1}`
    layers.push(wrapSvg(wideScene, drawHill(wideScene, layerIndex)))
    filters.push(`[layer${layerIndex}][${layerIndex + 1}]overlay=x=-${speed}*t:format=yuv444[${outputLabel}]`)
  })
  const inputs = []
  for (const [layerIndex, svg] of layers.entries()) {
    inputs.push('-framerate', FRAME_RATE, '-i', await rasterizeSvg(page, svg, getTemporaryPath(`layer-${layerIndex}.png`)))
  }
  return { inputs, filter: ['-filter_complex', filters.join(';'), '-map', '[picture]'] }
}

async function generateEpisode (page, episode) {
  const { name, lines, languages } = episode
  const { inputs, filter } = await renderLayers(page, episode, EPISODE_SECONDS)
  for (const language of languages) writeFileSync(getTemporaryPath(`${language}.srt`), formatSrt(lines, language))
  runFfmpeg(
    inputs,
    languages.map(language => synthesizeMusic({ durationSeconds: EPISODE_SECONDS, rootNote: ROOT_NOTES[language], stepSeconds: 0.62 })),
    languages.map(language => ['-i', getTemporaryPath(`${language}.srt`)]),
    filter,
    [4, 5, 6, 7].map(inputIndex => ['-map', inputIndex]),
    languages.map((language, index) => [`-metadata:s:a:${index}`, `language=${language}`, `-metadata:s:s:${index}`, `language=${language}`]),
    [...CODEC_ARGUMENTS, '-c:s', 'srt', '-disposition:a:0', 'default', '-default_mode', 'passthrough'],
    getOutputPath(`Films/${name}.mkv`)
  )
  writeFileSync(getOutputPath(`Films/${name}.en.srt`), formatSrt(lines, 'eng'))
  writeFileSync(getOutputPath(`Films/${name}.ja.ass`), formatAss(lines, 'jpn'))
}

export async function generateVideos (page) {
  for (const episode of EPISODES) await generateEpisode(page, episode)
  for (const clip of CLIPS) {
    const { inputs, filter } = await renderLayers(page, clip, CLIP_SECONDS)
    const music = synthesizeMusic({ durationSeconds: CLIP_SECONDS, rootNote: 60, stepSeconds: 0.3 })
    runFfmpeg(inputs, music, filter, ['-map', 4, '-movflags', '+faststart'], CODEC_ARGUMENTS, getOutputPath(clip.path))
  }
}
