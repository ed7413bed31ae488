// Selects the light or dark theme from the Theme setting and the system's colour scheme.

import { useColorScheme } from 'react-native'

import { useSettings } from '#src/hooks/use-settings.js'
import { darkTheme, lightTheme, ThemeContext } from '#src/styles/theme.js'

export function ThemeProvider ({ children }) {
  const [settings] = useSettings()
  const systemScheme = useColorScheme()
  const scheme = settings.theme === 'auto' ? systemScheme : settings.theme
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>
}
