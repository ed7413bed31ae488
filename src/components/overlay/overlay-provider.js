// Holds the overlays that useOverlays presents, and resolves each one's promise when it closes.

import { createContext, useEffect, useMemo, useRef, useState } from 'react'
import { Keyboard } from 'react-native'

import { durations } from '#src/styles/motion.js'
import { PlayerScopeContext } from '#src/styles/theme.js'

export const OverlayContext = createContext(null)

export function OverlayProvider ({ children }) {
  const [overlays, setOverlays] = useState([])
  const lastIdRef = useRef(0)

  const controller = useMemo(() => ({
    present: ({ render, isPlayerScope }) => new Promise(resolve => {
      const id = ++lastIdRef.current
      const remove = () => setOverlays(current => current.filter(overlay => overlay.id !== id))

      function close (result) {
        resolve(result)
        setOverlays(current => current.map(overlay => overlay.id === id ? { ...overlay, isOpen: false } : overlay))
      }

      Keyboard.dismiss()
      setOverlays(current => [...current, { id, render, isPlayerScope, isOpen: true, close, remove, resolve }])
    }),
    // Removes every overlay at once, with no closing animation.
    dismissAll: () => setOverlays([])
  }), [])

  return (
    <OverlayContext value={controller}>
      {children}
      {overlays.map(overlay => (
        <PlayerScopeContext key={overlay.id} value={overlay.isPlayerScope}>
          <PresentedOverlay {...overlay} />
        </PlayerScopeContext>
      ))}
    </OverlayContext>
  )
}

function PresentedOverlay ({ render, isOpen, close, remove, resolve }) {
  // An overlay that dismissAll removes resolves as cancelled.
  useEffect(() => () => resolve(undefined), [resolve])

  useEffect(() => {
    if (isOpen) return
    const timer = setTimeout(remove, durations.slideMs)
    return () => clearTimeout(timer)
  }, [isOpen, remove])

  return render({ isOpen, close })
}
