// The shell's navigation controller: { goBack, selectTab, backHandlers, scrollPositions }.

import { createContext, useContext } from 'react'

export const NavigationContext = createContext(null)

export function useNavigation () {
  return useContext(NavigationContext)
}
