// The history entry that a component is rendered in. Outside a page, entryId is null.

import { createContext, useContext } from 'react'

export const PageContext = createContext({ entryId: null, isFocused: true, isFullScreen: false })

export function usePage () {
  return useContext(PageContext)
}
