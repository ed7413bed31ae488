// Bundles src/webview/ into index.html and one classic script for each chunk.

import { createHash } from 'node:crypto'
import { fileURLToPath } from 'node:url'
import { rolldown } from 'rolldown'

import { LIBRARY_PLUGINS } from './library-plugins.mjs'

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))

const CHUNK_ENTRIES = { registry: 'src/webview/operations/registry.js', 'document-page': 'src/webview/viewer/document-page.js' }

// iOS 16.0, and the oldest Android System WebView that pdf.js supports.
const TARGETS = ['safari16', 'chrome103']

// What the bundler writes for import() in CommonJS output.
const DYNAMIC_IMPORT_PATTERN = /Promise\.resolve\(\)\.then\(\(\)=>require\("\.\/([\w.-]+)"\)\)/g

async function bundle ({ input, define, output }) {
  const build = await rolldown({
    input,
    cwd: PROJECT_DIRECTORY,
    platform: 'browser',
    moduleTypes: { '.css': 'text', '.otf': 'binary' },
    plugins: LIBRARY_PLUGINS,
    transform: { target: TARGETS, define: { 'process.env.NODE_ENV': '"production"', 'import.meta': '{}', ...define } }
  })
  try {
    return (await build.generate({ minify: true, comments: false, ...output })).output
  } finally {
    await build.close()
  }
}

// Wraps a CommonJS chunk in the call that src/webview/runtime/chunk-loader.js expects.
function wrapChunk ({ fileName, code, imports, dynamicImports }) {
  const body = code.replace(DYNAMIC_IMPORT_PATTERN, 'importChunk("$1")')
  const missedName = dynamicImports.find(name => name !== fileName && !body.includes(`importChunk("${name}")`))
  if (missedName) throw new Error(`wrapChunk: the import of ${missedName} in ${fileName} does not match DYNAMIC_IMPORT_PATTERN`)
  return `defineChunk({name:"${fileName}",dependencyNames:${JSON.stringify(imports)},factory:function(exports,require,importChunk){${body}\n}})`
}

// Only the inline script runs, and the scripts that it loads; data: is for the Worker's chunks.
// Nothing can be fetched, framed or submitted.
function createContentSecurityPolicy (script) {
  const scriptHash = createHash('sha256').update(script).digest('base64')
  return [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}' 'strict-dynamic' data:`,
    'worker-src blob:',
    "style-src 'unsafe-inline'",
    'img-src data: blob:',
    'font-src data: blob:',
    "base-uri 'none'",
    "form-action 'none'"
  ].join('; ')
}

function createHtml (script) {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(script)}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=6">
<title>Sheaf</title>
</head>
<body><script>${script}</script></body>
</html>
`
}

// Returns the contents by file name, and the paths of the modules that were read.
export async function bundlePage () {
  const [worker] = await bundle({ input: 'src/webview/worker.js', output: { format: 'iife' } })
  const [page] = await bundle({ input: 'src/webview/page.js', define: { WORKER_SOURCE: JSON.stringify(worker.code) }, output: { format: 'iife' } })
  const chunks = await bundle({ input: CHUNK_ENTRIES, output: { format: 'cjs', exports: 'named', chunkFileNames: '[name].js' } })
  return {
    contents: { 'index.html': createHtml(page.code), ...Object.fromEntries(chunks.map(chunk => [chunk.fileName, wrapChunk(chunk)])) },
    modulePaths: [worker, page, ...chunks].flatMap(chunk => chunk.moduleIds)
  }
}
