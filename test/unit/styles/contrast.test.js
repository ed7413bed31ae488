import { darkColors, lightColors, playerColors } from '#src/styles/palette.js'

const MIN_CONTRAST = 4.5
const SURFACE_ROLES = ['surface', 'surfaceSunken', 'surfaceRaised']
const TEXT_ROLES = ['text', 'textSecondary', 'textTertiary', 'accent', 'error', 'warning', 'success']
const ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap(textRole => SURFACE_ROLES.map(surfaceRole => [textRole, surfaceRole])),
  ['onAccent', 'accent'],
  ['onAccent', 'error']
]

const MIN_DIVIDER_CONTRAST = 1.1
const THEMES = [['light', lightColors], ['dark', darkColors], ['player', playerColors]]

const parseChannels = color => color.match(/\w\w/g).map(hex => parseInt(hex, 16) / 255)

// `color` may be translucent.
function blendChannels (color, backgroundColor) {
  const channels = parseChannels(color)
  const alpha = channels[3] ?? 1
  return parseChannels(backgroundColor).map((value, index) => channels[index] * alpha + value * (1 - alpha))
}

// WCAG 2 relative luminance.
function getLuminance (channels) {
  const [red, green, blue] = channels.map(value => value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast (color, backgroundColor) {
  const luminances = [blendChannels(color, backgroundColor), parseChannels(backgroundColor)].map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

test.each(THEMES)('%s text has a contrast of 4.5 on every surface', (_, colors) => {
  expect(ROLE_PAIRS.filter(([first, second]) => getContrast(colors[first], colors[second]) < MIN_CONTRAST)).toEqual([])
})

test.each(THEMES)('a %s divider is visible on a page and on a sheet', (_, colors) => {
  expect(['surface', 'surfaceRaised'].filter(role => getContrast(colors.divider, colors[role]) < MIN_DIVIDER_CONTRAST)).toEqual([])
})
