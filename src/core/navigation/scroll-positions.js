// The scroll offset of each history entry, kept outside React because pages unmount.

export function createScrollPositions () {
  const offsets = new Map()
  const resetListeners = new Map()

  return {
    getOffset: entryId => offsets.get(entryId) ?? 0,
    setOffset (entryId, offset) {
      // A list outside a page, such as one in a sheet, has no entry.
      if (entryId !== null) offsets.set(entryId, offset)
    },
    resetOffset: entryId => resetListeners.get(entryId)?.(),
    subscribeToReset (entryId, listener) {
      resetListeners.set(entryId, listener)
      return () => resetListeners.delete(entryId)
    }
  }
}
