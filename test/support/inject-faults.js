// Wraps a platform so that its nth write fails, as a crash or a full disk makes it fail.

import { AppError } from '#src/core/errors.js'

const FILE_SYSTEM_WRITES = ['makeDirectory', 'writeBytes', 'writeBase64', 'copyFile', 'moveFile', 'remove']

/**
 * After a 'crash' no write takes effect. After 'diskFull' only removal does. The fault starts at the write
 * whose index is `stepIndex`. Returns { platform, hasFailed() }.
 */
export function injectFault (platform, { fault, stepIndex }) {
  let stepCount = 0

  function wrapWrite (write, { createDiskFullError, needsSpace = true }) {
    return async (...args) => {
      if (stepCount++ < stepIndex || (fault === 'diskFull' && !needsSpace)) return write(...args)
      throw fault === 'crash' ? new Error('the process was killed') : createDiskFullError()
    }
  }

  const fileSystemWrites = FILE_SYSTEM_WRITES.map(name => [name, wrapWrite(platform.fileSystem[name], {
    createDiskFullError: () => new AppError('DISK_FULL', `${name}: no space left`),
    needsSpace: name !== 'remove'
  })])
  const executeBatch = wrapWrite(platform.database.executeBatch, { createDiskFullError: () => new Error('database or disk is full') })

  return {
    platform: {
      ...platform,
      fileSystem: { ...platform.fileSystem, ...Object.fromEntries(fileSystemWrites) },
      database: { ...platform.database, executeBatch }
    },
    hasFailed: () => stepCount > stepIndex
  }
}
