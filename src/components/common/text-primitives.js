// The components that draw and edit text. An entry point whose renderer lacks some of their props provides its own.

import { createContext, useContext } from 'react'
import { Text, TextInput } from 'react-native'

export const TextPrimitivesContext = createContext({ Text, TextInput })

export const useTextPrimitives = () => useContext(TextPrimitivesContext)
