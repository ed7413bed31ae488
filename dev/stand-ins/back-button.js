// Stand-in for Android's back button. press() returns false where the system would leave the app.

export function createBackButton () {
  const listeners = new Set()
  return {
    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    press: () => [...listeners].reverse().some(listener => listener())
  }
}
