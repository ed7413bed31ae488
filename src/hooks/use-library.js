import { useContext } from 'react'

import { LibraryContext } from './app-context.js'

export function useLibrary () {
  return useContext(LibraryContext)
}
