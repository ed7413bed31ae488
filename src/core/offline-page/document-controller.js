// The state of the document viewer, and its calls to the page that renders the document.

import { AppError } from '../errors.js'
import { decodeError } from './channel.js'
import { createPageSession } from './page-session.js'
import { withTimeout } from './with-timeout.js'

export const OPEN_TIMEOUT_MS = 90_000

// The system ends renderer processes in the background too, so only a second death within this time is attributed to the file.
export const RELOAD_INTERVAL_MS = 120_000

const PASSWORD_ERROR_CODES = ['ENCRYPTED', 'WRONG_PASSWORD']

// phase is 'loading', 'locked', 'ready' or 'failed'. `status` and `matches` are what the page reports.
const INITIAL_STATE = { page: null, phase: 'loading', status: {}, matches: null, rejectedPassword: null, error: null }

export function createDocumentController ({ fileSystem, getTime, path, format, extension, position, term }) {
  const listeners = new Set()
  let state = INITIAL_STATE
  let request = { format, extension, position }
  let search = { query: term ?? '', isSearchTerm: true }
  let appearance = null
  let onLink = null
  let lastReloadTime = -Infinity

  function setState (changes) {
    state = { ...state, ...changes }
    for (const listener of listeners) listener()
  }

  const updateStatus = changes => setState({ status: { ...state.status, ...changes } })
  const fail = error => setState({ phase: 'failed', error })

  // A closed session rejects its pending calls with CANCELLED.
  function callPage (method, params) {
    state.page?.session.call(method, params).catch(error => error.code !== 'CANCELLED' && fail(error))
  }

  async function openDocument (changes) {
    const { session, filePromise } = state.page
    const activeRequest = request = { ...request, ...changes }
    // The password form stays until the password is accepted.
    if (state.phase !== 'locked') setState({ phase: 'loading', matches: null })
    try {
      const opening = session.call('openDocument', { ...activeRequest, file: await filePromise })
      const status = await withTimeout(opening, { timeoutMs: OPEN_TIMEOUT_MS, label: 'openDocument' })
      if (activeRequest !== request) return
      setState({ phase: 'ready', status })
      if (search.query !== '') callPage('find', search)
    } catch (error) {
      if (activeRequest !== request || error.code === 'CANCELLED') return
      if (PASSWORD_ERROR_CODES.includes(error.code)) setState({ phase: 'locked', rejectedPassword: request.password ?? null })
      else fail(error)
    }
  }

  function closePage () {
    state.page?.session.close(new AppError('CANCELLED', 'closePage: the page was closed'))
  }

  function handleTermination (error) {
    closePage()
    if (getTime() - lastReloadTime < RELOAD_INTERVAL_MS) return fail(error)
    lastReloadTime = getTime()
    loadPage()
  }

  function loadPage () {
    const session = createPageSession({
      fileSystem,
      handlers: {
        updateStatus,
        updateMatches: matches => setState({ matches }),
        openLink: ({ url }) => { onLink(url) },
        reportFailure: error => fail(decodeError(error))
      }
    })
    setState({ page: { key: (state.page?.key ?? 0) + 1, session, filePromise: session.openFile(path), onTerminate: handleTermination } })
    if (appearance) callPage('setAppearance', appearance)
    openDocument()
  }

  return {
    getState: () => state,

    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    // Returns the function that stops it.
    start (handlers) {
      onLink = handlers.onLink
      loadPage()
      return closePage
    },

    setAppearance (nextAppearance) {
      appearance = nextAppearance
      callPage('setAppearance', appearance)
    },

    unlock: password => openDocument({ password }),
    setMode: mode => openDocument({ mode }),
    setEncoding: encoding => openDocument({ encoding }),
    selectSheet: sheetIndex => callPage('selectSheet', { sheetIndex }),
    stepMatch: step => callPage('stepMatch', { step }),

    setWrap (isWrapped) {
      request.isWrapped = isWrapped
      updateStatus({ isWrapped })
      callPage('setWrap', { isWrapped })
    },

    // An empty query ends the search.
    find (query) {
      search = { query, isSearchTerm: false }
      setState({ matches: null })
      if (state.phase === 'ready') callPage('find', search)
    }
  }
}
