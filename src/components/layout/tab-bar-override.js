// While mounted on the focused page, its children replace the tab bar.

import { createContext, useContext, useLayoutEffect } from 'react'

import { usePage } from '#src/hooks/use-page.js'

export const TabBarOverrideContext = createContext(null)

export function TabBarOverride ({ children }) {
  const setOverride = useContext(TabBarOverrideContext)
  const { isFocused } = usePage()

  useLayoutEffect(() => {
    if (!isFocused) return
    setOverride(children)
    return () => setOverride(null)
  }, [setOverride, isFocused, children])

  return null
}
