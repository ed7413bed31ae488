// The offline page's files, rebuilt only when one of their inputs has changed.

import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { bundlePage, PROJECT_DIRECTORY } from './bundle-page.mjs'

const CACHE_PATH = path.join(PROJECT_DIRECTORY, 'build/webview-cache.json')
const BUILD_SCRIPT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'scripts/build-webview')

let cachedBuild = null

// The lockfile stands for the modules under node_modules.
function listInputPaths (modulePaths) {
  return [
    path.join(PROJECT_DIRECTORY, 'package-lock.json'),
    ...readdirSync(BUILD_SCRIPT_DIRECTORY).map(name => path.join(BUILD_SCRIPT_DIRECTORY, name)),
    ...new Set(modulePaths.filter(modulePath => path.isAbsolute(modulePath) && !modulePath.includes('node_modules')))
  ]
}

function hashFiles (paths) {
  const hash = createHash('sha256').update(PROJECT_DIRECTORY)
  for (const filePath of paths) hash.update(existsSync(filePath) ? readFileSync(filePath) : 'missing')
  return hash.digest('hex')
}

async function buildAndCache () {
  const { contents, modulePaths } = await bundlePage()
  const inputPaths = listInputPaths(modulePaths)
  const build = { contents, inputPaths, inputHash: hashFiles(inputPaths) }
  // The dev server and a phone build may write at the same time.
  const temporaryPath = `${CACHE_PATH}.${process.pid}`
  await mkdir(path.dirname(CACHE_PATH), { recursive: true })
  await writeFile(temporaryPath, JSON.stringify(build))
  await rename(temporaryPath, CACHE_PATH)
  return build
}

// Returns the contents by file name.
export async function getPageFiles () {
  if (cachedBuild === null && existsSync(CACHE_PATH)) cachedBuild = JSON.parse(await readFile(CACHE_PATH, 'utf8'))
  if (cachedBuild === null || hashFiles(cachedBuild.inputPaths) !== cachedBuild.inputHash) cachedBuild = await buildAndCache()
  return cachedBuild.contents
}
