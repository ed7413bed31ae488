// Remote calls in both directions over a message transport: app to page, and page to Worker.

import { AppError } from '../errors.js'

export function encodeError (error) {
  // Libraries put their own values in `code`; only the app's codes cross a channel.
  if (error?.name === 'AppError') {
    return { code: error.code, message: error.message, userMessage: error.userMessage }
  }
  return { code: 'CONVERSION_FAILED', message: String(error?.message ?? error) }
}

export function decodeError ({ code, message, userMessage }) {
  return new AppError(code, message, { userMessage })
}

export function createChannel ({ send, handlers }) {
  const pendingCalls = new Map()
  let nextCallId = 1
  let closeError = null

  async function handleCall ({ callId, method, params }) {
    let response
    try {
      if (!Object.hasOwn(handlers, method)) throw new AppError('UNKNOWN_METHOD', `handleCall: no handler for method "${method}"`)
      response = { callId, result: await handlers[method](params) }
    } catch (error) {
      response = { callId, error: encodeError(error) }
    }
    if (!closeError) send(response)
  }

  function settleCall ({ callId, result, error }) {
    const pendingCall = pendingCalls.get(callId)
    pendingCalls.delete(callId)
    if (error) pendingCall?.reject(decodeError(error))
    else pendingCall?.resolve(result)
  }

  return {
    call (method, params) {
      if (closeError) return Promise.reject(closeError)
      const callId = nextCallId++
      return new Promise((resolve, reject) => {
        pendingCalls.set(callId, { resolve, reject })
        send({ callId, method, params })
      })
    },

    receive (message) {
      if (closeError) return
      if (message.method === undefined) settleCall(message)
      else handleCall(message)
    },

    // Rejects the pending calls, and all later ones, with `error`.
    close (error) {
      closeError ??= error
      for (const { reject } of pendingCalls.values()) reject(closeError)
      pendingCalls.clear()
    }
  }
}
