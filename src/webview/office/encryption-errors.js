// The errors for a document that cannot be read because it is encrypted.

import { AppError } from '#src/core/errors.js'

export function createPasswordRequiredError (source) {
  return new AppError('ENCRYPTED', `${source}: a password is required`, { userMessage: 'This document is encrypted.' })
}

// No password helps here, so the viewer must not ask for one.
export function createLegacyEncryptionError (format) {
  return new AppError('UNSUPPORTED_ENCRYPTION', `format "${format}" uses an Office 97-2003 encryption scheme`, {
    userMessage: 'This document is encrypted in an older format that Sheaf can’t unlock.'
  })
}
