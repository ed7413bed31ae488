// Stand-in for the lock screen's now-playing session. getNowPlaying and sendCommand exist only here.

const COMMAND_TYPES = ['play', 'pause', 'next', 'previous', 'seek', 'stop']

export function createFakeMediaSession () {
  const listeners = new Set()
  let nowPlaying = null

  return {
    async update (metadata) {
      // The native side reads these keys without a default.
      const hasValidNumbers = [metadata.durationMs, metadata.positionMs, metadata.rate].every(Number.isFinite)
      if (typeof metadata.title !== 'string' || !hasValidNumbers) throw new TypeError(`mediaSession.update: invalid metadata ${JSON.stringify(metadata)}`)
      nowPlaying = metadata
    },

    async clear () {
      nowPlaying = null
    },

    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    getNowPlaying: () => nowPlaying,

    sendCommand (command) {
      if (!COMMAND_TYPES.includes(command.type)) throw new TypeError(`mediaSession.sendCommand: unknown type ${command.type}`)
      if (nowPlaying) listeners.forEach(listener => listener(command))
    }
  }
}
