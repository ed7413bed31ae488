// The themes, and the contexts that select one for a subtree.

import { createContext, useContext } from 'react'

import { darkColors, lightColors, playerColors } from './palette.js'

export const lightTheme = { colors: lightColors, isDark: false }
export const darkTheme = { colors: darkColors, isDark: true }
const playerTheme = { colors: playerColors, isDark: true }

export const ThemeContext = createContext(lightTheme)
export const PlayerScopeContext = createContext(false)

export function useTheme () {
  const theme = useContext(ThemeContext)
  return useContext(PlayerScopeContext) ? playerTheme : theme
}

// color is a role name, or a value already read from the theme such as colors.typeGroups.video.
export function useColor (color) {
  return useTheme().colors[color] ?? color
}
