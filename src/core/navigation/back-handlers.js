// The enabled back handlers, most recent first.

export function createBackHandlers () {
  let handlers = []
  const listeners = new Set()

  function setHandlers (nextHandlers) {
    handlers = nextHandlers
    for (const listener of listeners) listener()
  }

  return {
    add (handler) {
      setHandlers([handler, ...handlers])
      return () => setHandlers(handlers.filter(other => other !== handler))
    },
    // Returns whether a handler consumed the event.
    runHandlers: () => handlers.some(handler => handler() !== false),
    hasHandlers: () => handlers.length > 0,
    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
