// Gives the page its styles, the app's font, and the current theme and text size.

import boldFont from '../../../assets/fonts/CommitMono-600Regular.otf'
import regularFont from '../../../assets/fonts/CommitMono-400Regular.otf'
import { createElement } from './create-element.js'
import baseStyles from './styles/base.css'
import codeStyles from './styles/code.css'
import pageStyles from './styles/pages.css'
import readingStyles from './styles/reading.css'
import tableStyles from './styles/table.css'

// Resolves when the fonts are ready, so that the first layout has its final metrics.
export function installStyles () {
  document.head.append(createElement('style', { textContent: baseStyles + codeStyles + pageStyles + readingStyles + tableStyles }))
  return Promise.all([[regularFont, '400'], [boldFont, '600']].map(async ([bytes, weight]) => {
    document.fonts.add(await new window.FontFace('Commit Mono', bytes, { weight }).load())
  }))
}

// Each colour role becomes a CSS variable: `accent` is --accent, and typeGroups.code is --type-code.
export function applyAppearance ({ colors: { typeGroups, ...colors }, isDark, fontScale }) {
  const { style, classList } = document.documentElement
  for (const [role, color] of Object.entries(colors)) style.setProperty(`--${role}`, color)
  for (const [typeGroup, color] of Object.entries(typeGroups)) style.setProperty(`--type-${typeGroup}`, color)
  style.setProperty('--match', `${colors.accent}40`)
  style.fontSize = `${16 * fontScale}px`
  classList.toggle('dark', isDark)
}
