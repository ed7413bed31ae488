// Builds the release bundles of both systems into build/, compiles them to Hermes bytecode, and checks what is in them.

import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import { relative } from 'node:path'

const HERMESC_PATHS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }

// Development code, and the offline page with its libraries.
const FORBIDDEN_SOURCE_PATTERN = new RegExp(
  '^(dev|test|bench|scripts|src/webview)/|^node_modules/' +
  '(react-native-web|@ffmpeg|@zip\\.js|@sqlite\\.org|mammoth|docx-preview|officeparser|@e965|@aiden0z|pdfjs-dist|marked|highlight\\.js|dompurify|jschardet|utif2|word-extractor)/'
)

function bundlePlatform (platform) {
  const scriptPath = `build/${platform}.js`
  const sourceMapPath = `${scriptPath}.map`
  const bytecodePath = `build/${platform}.hbc`
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js', 'bundle', '--platform', platform, '--dev', 'false',
    '--entry-file', 'index.js', '--bundle-output', scriptPath, '--sourcemap-output', sourceMapPath
  ], { stdio: ['ignore', 'ignore', 'inherit'] })
  execFileSync(`node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`, ['-O', '-w', '-emit-binary', '-out', bytecodePath, scriptPath], { stdio: 'inherit' })

  const sourcePaths = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.map(path => relative('.', path).replaceAll('\\', '/'))
  const forbiddenPaths = sourcePaths.filter(path => FORBIDDEN_SOURCE_PATTERN.test(path))
  if (forbiddenPaths.length > 0) throw new Error(`the ${platform} bundle contains:\n${forbiddenPaths.join('\n')}`)
  console.log(`${bytecodePath}: ${sourcePaths.length} modules, ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`)
}

mkdirSync('build', { recursive: true })
for (const platform of ['ios', 'android']) bundlePlatform(platform)
