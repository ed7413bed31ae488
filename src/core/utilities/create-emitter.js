// A synchronous event emitter.

export function createEmitter () {
  const listenersByEventName = new Map()

  function on (eventName, listener) {
    if (!listenersByEventName.has(eventName)) listenersByEventName.set(eventName, new Set())
    const listeners = listenersByEventName.get(eventName)
    listeners.add(listener)
    return () => { listeners.delete(listener) }
  }

  function emit (eventName, payload) {
    for (const listener of [...listenersByEventName.get(eventName) ?? []]) listener(payload)
  }

  return { on, emit }
}
