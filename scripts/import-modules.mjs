// Imports the modules of a directory, so that adding a file adds a check, a scene or a benchmark.

import { readdirSync } from 'node:fs'
import { basename } from 'node:path'

/** Returns [{ name, module }] for each .mjs file whose base name passes `isSelected`. */
export async function importModules (directoryUrl, isSelected = () => true) {
  const names = readdirSync(directoryUrl).filter(name => name.endsWith('.mjs')).map(name => basename(name, '.mjs')).sort()
  return Promise.all(names.filter(isSelected).map(async name => ({ name, module: await import(new URL(`${name}.mjs`, directoryUrl)) })))
}
