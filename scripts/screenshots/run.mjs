// Usage: npm run screenshots -- [--variants light,dark | all] [--concurrency 2] [sceneNamePrefix]
// Writes screenshots/<variant>/<feature>-<scene>.png. Each module in scenes/ exports `scenes`:
// [{ name, options? (those of openPreview; the sample library by default), arrange(page) }].

import { parseArgs } from 'node:util'

import { launchBrowser, openPreview } from '#dev/automation/browser.js'
import { startPreviewServer } from '#dev/automation/preview-server.js'
import { waitUntilSettled } from '#dev/automation/settle.js'

import { importModules } from '../import-modules.mjs'
import { VARIANTS } from './variants.mjs'

const { values, positionals: [namePrefix = ''] } = parseArgs({
  options: { variants: { type: 'string', default: 'light,dark' }, concurrency: { type: 'string', default: '2' } },
  allowPositionals: true
})
const variantNames = values.variants === 'all' ? Object.keys(VARIANTS) : values.variants.split(',')

const features = await importModules(new URL('scenes/', import.meta.url))
const scenes = features
  .flatMap(feature => feature.module.scenes.map(scene => ({ ...scene, name: `${feature.name}-${scene.name}` })))
  .filter(scene => scene.name.startsWith(namePrefix))

const server = await startPreviewServer()
const browser = await launchBrowser()

async function captureScene (scene, variantName) {
  const { options, prepare } = VARIANTS[variantName]
  const path = `screenshots/${variantName}/${scene.name}.png`
  const { page, problems } = await openPreview(browser, { url: server.url, library: 'sample', deviceScaleFactor: 2, ...options, ...scene.options })
  try {
    await prepare?.(page)
    await scene.arrange?.(page)
    await waitUntilSettled(page)
  } catch (error) {
    problems.push(error.message)
  }
  await page.screenshot({ path })
  await page.context().close()
  console.log([path, ...problems].join('\n  '))
  if (problems.length > 0) process.exitCode = 1
}

// The workers share one iterator, so each capture is taken by exactly one of them.
const captures = scenes.flatMap(scene => variantNames.map(variantName => [scene, variantName])).values()
async function runWorker () {
  for (const [scene, variantName] of captures) await captureScene(scene, variantName)
}

try {
  await Promise.all(Array.from({ length: Number(values.concurrency) }, runWorker))
} finally {
  await browser.close()
  server.stop()
}
