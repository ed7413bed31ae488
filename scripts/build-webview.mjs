// Writes the offline page to a directory, which the phone builds package as `webview/`.
// Usage: node scripts/build-webview.mjs --output <directory>

import { mkdir, readdir, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { getPageFiles } from './build-webview/get-page-files.mjs'

const { values: { output: outputDirectory } } = parseArgs({ options: { output: { type: 'string' } } })
if (outputDirectory === undefined) throw new Error('build-webview: --output <directory> is required')

async function removePreviousBuild () {
  const names = await readdir(outputDirectory)
  if (names.length > 0 && !names.includes('registry.js')) {
    throw new Error(`build-webview: --output ${outputDirectory} holds files that are not a previous build`)
  }
  await Promise.all(names.map(name => rm(path.join(outputDirectory, name))))
}

const files = Object.entries(await getPageFiles())
await mkdir(outputDirectory, { recursive: true })
await removePreviousBuild()
await Promise.all(files.map(([name, content]) => writeFile(path.join(outputDirectory, name), content)))
console.log(`Wrote ${files.length} files to ${outputDirectory}`)
