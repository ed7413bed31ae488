// The platform object of the Node tests.

import { createBasePlatform } from '#dev/create-base-platform.js'
import { createNodeConversionWorker } from '#dev/stand-ins/node-conversion-worker.js'

// Jest cannot resolve this package, so Node's own require loads it.
const requireOutsideJest = process.getBuiltinModule('node:module').createRequire(`${process.cwd()}/`)
let sqliteModule

export async function createTestPlatform ({ os, ...overrides } = {}) {
  sqliteModule ??= requireOutsideJest('@sqlite.org/sqlite-wasm').default()
  const basePlatform = createBasePlatform({ sqlite3: await sqliteModule, os })
  return { ...basePlatform, conversionWorker: createNodeConversionWorker(basePlatform), ...overrides }
}
