// Builds the preview and serves it on a free port. PREVIEW_URL names a running server to use instead.

import { execFileSync, spawn } from 'node:child_process'
import { stripVTControlCharacters } from 'node:util'

const VITE_ARGUMENTS = ['node_modules/vite/bin/vite.js', '--config', 'dev/vite.config.mjs', '--mode', 'development']

export async function startPreviewServer () {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop () {} }

  // A development build, so that React's warnings reach the console and fail the tests.
  const env = { ...process.env, NODE_ENV: 'development' }
  execFileSync(process.execPath, [...VITE_ARGUMENTS, 'build', '--logLevel', 'error'], { env, stdio: 'inherit' })

  const server = spawn(process.execPath, [...VITE_ARGUMENTS, 'preview', '--port', '0'], { env, stdio: ['pipe', 'pipe', 'inherit'] })
  const url = await new Promise((resolve, reject) => {
    server.on('exit', exitCode => reject(new Error(`vite preview exited with code ${exitCode}`)))
    server.stdout.on('data', chunk => {
      const match = /http:\/\/127\.0\.0\.1:\d+/.exec(stripVTControlCharacters(String(chunk)))
      if (match) resolve(match[0])
    })
  })
  return { url, stop: () => server.kill() }
}
