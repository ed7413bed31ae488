// Returns a function whose identity never changes and that calls the latest `callback`, for the props of a memoized component.
// useEffectEvent cannot serve: its result may not be passed as a prop.

import { useCallback, useLayoutEffect, useRef } from 'react'

export function useStableCallback (callback) {
  const callbackRef = useRef(callback)
  useLayoutEffect(() => { callbackRef.current = callback })
  return useCallback((...args) => callbackRef.current(...args), [])
}
