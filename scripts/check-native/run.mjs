// Static checks of ios/ and android/ that need neither Xcode nor the Android SDK.
// Usage: node scripts/check-native/run.mjs [--root <directory>] [checkName...]
// Each module in checks/ exports findProblems(project), which returns messages.

import { parseArgs } from 'node:util'

import { importModules } from '../import-modules.mjs'
import { openProject } from './project.mjs'

const { values, positionals: checkNames } = parseArgs({ options: { root: { type: 'string', default: '.' } }, allowPositionals: true })
const project = openProject(values.root)
const checks = await importModules(new URL('checks/', import.meta.url), name => checkNames.length === 0 || checkNames.includes(name))
if (checks.length < checkNames.length) throw new Error(`check-native: checkName ${checkNames.join(' or ')} is not in checks/`)

// A file that is missing or cannot be parsed fails its check, and the other checks still run.
async function runCheck ({ findProblems }) {
  try {
    return await findProblems(project)
  } catch (error) {
    return [error.message]
  }
}

for (const { name, module } of checks) {
  const problems = await runCheck(module)
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`)
  for (const problem of problems) console.log(`     ${problem}`)
  if (problems.length > 0) process.exitCode = 1
}
