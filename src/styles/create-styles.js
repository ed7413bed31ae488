// Turns a function of the theme into a hook that returns one cached style sheet for each theme.

import { StyleSheet } from 'react-native'

import { useTheme } from './theme.js'

export function createStyles (buildStyles) {
  const stylesByTheme = new Map()

  function getStyles (theme) {
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)))
    return stylesByTheme.get(theme)
  }

  return function useStyles () {
    return getStyles(useTheme())
  }
}
