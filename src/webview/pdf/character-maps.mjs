// pdf.js's packed CMaps as base64, by name. Without them, CJK text in a font that is not embedded is lost.
// This module runs in Node only: the page's build replaces it with its value.

import { readdirSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

const directory = path.join(path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json')), 'cmaps')

export const CHARACTER_MAPS = Object.fromEntries(
  readdirSync(directory)
    .filter(name => name.endsWith('.bcmap'))
    .map(name => [path.basename(name, '.bcmap'), readFileSync(path.join(directory, name), 'base64')])
)
