import { darkColors, lightColors, playerColors } from '#src/styles/palette.js'

const MIN_CONTRAST = 4.5
const SURFACE_ROLES = ['surface', 'surfaceSunken', 'surfaceRaised']
const TEXT_ROLES = ['text', 'textSecondary', 'textTertiary', 'accent', 'error', 'warning', 'success']
const ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap(textRole => SURFACE_ROLES.map(surfaceRole => [textRole, surfaceRole])),
  ['onAccent', 'accent'],
  ['onAccent', 'error']
]

// WCAG 2 relative luminance.
function getLuminance (color) {
  const [red, green, blue] = color.match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value => value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast (firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

test.each([['light', lightColors], ['dark', darkColors], ['player', playerColors]])('%s text has a contrast of 4.5 on every surface', (_, colors) => {
  expect(ROLE_PAIRS.filter(([first, second]) => getContrast(colors[first], colors[second]) < MIN_CONTRAST)).toEqual([])
})
