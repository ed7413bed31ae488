// Output paths, and the external programs that the generator drives.

import { execFileSync } from 'node:child_process'
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../files', import.meta.url))
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'sheaf-samples-'))
process.on('exit', () => rmSync(temporaryDirectory, { recursive: true }))

function preparePath (path) {
  mkdirSync(dirname(path), { recursive: true })
  return path
}

export const getOutputPath = relativePath => preparePath(join(OUTPUT_DIRECTORY, relativePath))
export const getTemporaryPath = relativePath => preparePath(join(temporaryDirectory, relativePath))

export function runFfmpeg (...argumentGroups) {
  execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...argumentGroups.flat(2).map(String)], { stdio: 'inherit' })
}

// The extension of outputPath selects JPEG or PNG.
export async function rasterizeSvg (page, svg, outputPath) {
  await page.setContent(`<body style="margin: 0">${svg}</body>`)
  const options = outputPath.endsWith('.jpg') ? { quality: 86 } : { omitBackground: true }
  await page.locator('svg').screenshot({ path: outputPath, ...options })
  return outputPath
}
