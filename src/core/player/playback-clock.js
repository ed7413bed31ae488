// The playback position as an external store. It stays out of React state and Redux so that a
// progress event re-renders only the components that subscribe to it.

export function createPlaybackClock ({ positionMs = 0, durationMs = 0 } = {}) {
  const listeners = new Set()
  let snapshot = { positionMs, durationMs }

  return {
    getSnapshot: () => snapshot,

    update ({ positionMs = snapshot.positionMs, durationMs = snapshot.durationMs }) {
      if (positionMs === snapshot.positionMs && durationMs === snapshot.durationMs) return
      snapshot = { positionMs, durationMs }
      listeners.forEach(listener => listener())
    },

    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
