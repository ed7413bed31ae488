// Bundler plugins that fit libraries written for Node, or for newer browsers, to the offline page.

import { pathToFileURL } from 'node:url'

// word-extractor imports these to read paths and DOCX files. The page gives it only the bytes of DOC files.
const UNUSED_MODULE_PATTERN = /^(fs|path|yauzl|saxes)$/
const EMPTY_MODULE_ID = '\0empty'

// Safari before 16.4 has no lookbehind assertions. officeparser compiles these patterns while it loads, for
// LaTeX image paths, maths in Markdown and page labels in PDFs, none of which the page gives it.
const LOAD_TIME_LOOKBEHINDS = [
  [' (?! ))*', '(?<! )'],
  ['(?<mathInline>[^$\\n]+?)', '(?<!\\s)'],
  ['new RegExp(String.raw`', '(?<![\\p{L}\\p{N}])']
]

const wordExtractorPlugin = {
  name: 'word-extractor',
  resolveId: {
    filter: { id: [UNUSED_MODULE_PATTERN, /^stream$/] },
    handler (specifier, importer) {
      if (!importer.includes('word-extractor')) return null
      return specifier === 'stream' ? this.resolve('readable-stream', importer, { kind: 'require-call' }) : EMPTY_MODULE_ID
    }
  },
  load: { filter: { id: /^\0empty$/ }, handler: () => 'module.exports = {}' },
  transform: {
    // Most of its modules use Node's global Buffer.
    filter: { id: /word-extractor[\\/]lib/, code: { exclude: "require('buffer')" } },
    handler: code => `const { Buffer } = require('buffer');${code}`
  }
}

const officeParserPlugin = {
  name: 'officeparser',
  resolveId: {
    // The default build can download OCR data.
    filter: { id: /^officeparser$/ },
    handler (specifier, importer) {
      return this.resolve('officeparser/slim', importer)
    }
  },
  transform: {
    filter: { id: /officeparser\.browser\.slim/ },
    handler: code => LOAD_TIME_LOOKBEHINDS.reduce((result, [context, lookbehind]) => {
      if (!result.includes(context + lookbehind)) throw new Error(`officeparser no longer contains the pattern ${context}${lookbehind}`)
      return result.replaceAll(context + lookbehind, () => context)
    }, code)
  }
}

const characterMapsPlugin = {
  name: 'character-maps',
  load: {
    filter: { id: /webview[\\/]pdf[\\/]character-maps\.mjs$/ },
    handler: async id => `export const CHARACTER_MAPS = ${JSON.stringify((await import(pathToFileURL(id))).CHARACTER_MAPS)}`
  }
}

export const LIBRARY_PLUGINS = [wordExtractorPlugin, officeParserPlugin, characterMapsPlugin]
