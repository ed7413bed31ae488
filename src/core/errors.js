// Errors with a code for callers, a technical message for developers and a message for users.

const FALLBACK_USER_MESSAGE = 'Something went wrong. Please try again.'

const USER_MESSAGES = {
  DISK_FULL: 'Not enough storage.',
  NOT_FOUND: 'This item no longer exists.',
  VAULT_LOCKED: 'The vault is locked.',
  DATABASE_CORRUPT: 'The library is damaged. Restart Sheaf to recover your files.'
}

export class AppError extends Error {
  constructor (code, message, { userMessage = USER_MESSAGES[code], cause } = {}) {
    super(message, { cause })
    this.name = 'AppError'
    this.code = code
    this.userMessage = userMessage
  }
}

export function getUserMessage (error) {
  return error?.userMessage ?? FALLBACK_USER_MESSAGE
}

export function serializeError (error) {
  return { code: error.code ?? 'UNKNOWN', message: error.message, userMessage: getUserMessage(error) }
}

export function throwIfCancelled (signal) {
  if (signal?.aborted) throw new AppError('CANCELLED', 'signal was aborted')
}
