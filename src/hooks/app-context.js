// Makes the store, the library and its platform available to the component tree.

import { createContext } from 'react'
import { Provider } from 'react-redux'

export const LibraryContext = createContext(null)

export function AppProvider ({ store, library, children }) {
  return (
    <Provider store={store}>
      <LibraryContext value={library}>{children}</LibraryContext>
    </Provider>
  )
}
