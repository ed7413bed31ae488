// Usage: npm run check:samples -- <directory> [sampleType]
// Runs sample files through the app's own code. Each module in checks/ exports
// listCases({ readSamples(sampleType), readTable(tableName) }), which returns [{ name, run({ openApp }) }].
// A case fails by throwing, and is skipped by returning { skipReason }.

import { launchBrowser, openPreview } from '#dev/automation/browser.js'
import { startPreviewServer } from '#dev/automation/preview-server.js'

import { importModules } from '../import-modules.mjs'
import { readSamples, readTable } from './read-samples.mjs'

const [sampleDirectory, selectedType] = process.argv.slice(2)
if (!sampleDirectory) {
  console.error('Usage: npm run check:samples -- <directory> [sampleType]')
  process.exit(2)
}

// Started by the first case that opens the app.
let preview

async function runCase (sampleCase) {
  const sessions = []

  async function openApp (options) {
    preview ??= { server: await startPreviewServer(), browser: await launchBrowser() }
    sessions.push(await openPreview(preview.browser, { url: preview.server.url, ...options }))
    return sessions.at(-1)
  }

  try {
    const { skipReason } = await sampleCase.run({ openApp }) ?? {}
    const problems = sessions.flatMap(session => session.problems)
    if (problems.length > 0) return { status: 'failed', detail: problems.join('\n') }
    return skipReason ? { status: 'skipped', detail: skipReason } : { status: 'passed' }
  } catch (error) {
    return { status: 'failed', detail: error.message }
  } finally {
    await Promise.all(sessions.map(({ page }) => page.context().close()))
  }
}

const readers = {
  readSamples: sampleType => readSamples(sampleDirectory, sampleType),
  readTable: tableName => readTable(sampleDirectory, tableName)
}
const counts = { passed: 0, failed: 0, skipped: 0 }
try {
  for (const check of await importModules(new URL('checks/', import.meta.url), name => !selectedType || name === selectedType)) {
    for (const sampleCase of await check.module.listCases(readers)) {
      const { status, detail } = await runCase(sampleCase)
      counts[status]++
      if (detail) console.log(`${status}: ${check.name}: ${sampleCase.name}: ${detail}`)
    }
  }
} finally {
  await preview?.browser.close()
  preview?.server.stop()
}

console.log(`${counts.passed} passed, ${counts.failed} failed, ${counts.skipped} skipped`)
process.exitCode = counts.failed > 0 || counts.passed === 0 ? 1 : 0
