// ffmpeg.wasm for the preview's stand-ins. The core is GPL and 32 MB, so it loads on first use and never reaches the app bundle.

import coreUrl from '@ffmpeg/core?url'
import wasmUrl from '@ffmpeg/core/wasm?url'
import { FFmpeg } from '@ffmpeg/ffmpeg'

const INPUT_DIRECTORY = '/input'
const INPUT_PATH = `${INPUT_DIRECTORY}/media`

let instancePromise = null
let lastJob = Promise.resolve()

async function loadInstance () {
  const ffmpeg = new FFmpeg()
  await ffmpeg.load({ coreURL: new URL(coreUrl, import.meta.url).href, wasmURL: new URL(wasmUrl, import.meta.url).href })
  await ffmpeg.createDir(INPUT_DIRECTORY)
  return ffmpeg
}

async function runWithInput (bytes, outputName, runCommand) {
  instancePromise ??= loadInstance()
  const ffmpeg = await instancePromise
  try {
    await ffmpeg.mount('WORKERFS', { blobs: [{ name: 'media', data: new Blob([bytes]) }] }, INPUT_DIRECTORY)
    await runCommand(ffmpeg)
    const output = await ffmpeg.readFile(outputName)
    await ffmpeg.deleteFile(outputName)
    await ffmpeg.unmount(INPUT_DIRECTORY)
    return output
  } catch (error) {
    // A failed command can leave the WebAssembly heap corrupt.
    ffmpeg.terminate()
    instancePromise = null
    throw new Error(`ffmpeg did not write ${outputName}: ${error.message ?? error}`)
  }
}

// The instance has one file system and runs one command at a time.
function enqueueJob (bytes, outputName, runCommand) {
  const job = lastJob.then(() => runWithInput(bytes, outputName, runCommand))
  lastJob = Promise.allSettled([job])
  return job
}

// ffprobe exits with -1 even on success, so callers judge by the stream list.
export async function probeMedia (bytes) {
  const probeArguments = ['-v', 'error', '-show_streams', '-show_format', '-of', 'json', INPUT_PATH, '-o', 'probe.json']
  const output = await enqueueJob(bytes, 'probe.json', ffmpeg => ffmpeg.ffprobe(probeArguments))
  return { streams: [], format: {}, ...JSON.parse(new TextDecoder().decode(output) || '{}') }
}

export function convertMedia (bytes, { inputArguments = [], outputArguments, outputName }) {
  return enqueueJob(bytes, outputName, async ffmpeg => {
    const exitCode = await ffmpeg.exec(['-v', 'error', ...inputArguments, '-i', INPUT_PATH, ...outputArguments, outputName])
    if (exitCode !== 0) throw new Error(`exit code ${exitCode}`)
  })
}
