// The devices and system settings on which each scene can be captured.

export const VARIANTS = {
  light: { options: { colorScheme: 'light' } },
  dark: { options: { colorScheme: 'dark' } },
  narrow: { options: { viewport: { width: 320, height: 568 } } },
  landscape: { options: { viewport: { width: 844, height: 390 } } },
  tablet: { options: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 } },
  'large-text': { options: {}, prepare: page => page.evaluate(() => window.sheaf.controls.setFontScale(2)) }
}
