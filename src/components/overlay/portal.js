// Renders children above the whole app, in the caller's theme scope. Unlike React Native's Modal it stays
// in the app's view tree, so toasts draw over it and touches reach the vault's idle tracking.

import { createContext, useContext, useId, useLayoutEffect } from 'react'

import { PlayerScopeContext } from '#src/styles/theme.js'

export const PortalContext = createContext(null)

export function Portal ({ isOpen, children }) {
  const { setLayer, removeLayer } = useContext(PortalContext)
  const isPlayerScope = useContext(PlayerScopeContext)
  const id = useId()

  useLayoutEffect(() => {
    setLayer({ id, isOpen, element: <PlayerScopeContext value={isPlayerScope}>{children}</PlayerScopeContext> })
  }, [setLayer, id, isOpen, isPlayerScope, children])

  useLayoutEffect(() => () => removeLayer(id), [removeLayer, id])

  return null
}
