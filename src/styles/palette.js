// Colour values by role, for the light theme, the dark theme and the player scope.
// `divider` is translucent, so that it shows on every surface and on a selected row.

const lightTypeGroups = {
  image: '#B5651D',
  video: '#7A4FA3',
  audio: '#B03A6B',
  document: '#2F62A8',
  text: '#5E6B73',
  code: '#26734A',
  archive: '#8A6D1B',
  other: '#8C857A'
}

const darkTypeGroups = {
  image: '#E8A05C',
  video: '#B896E0',
  audio: '#EE85AF',
  document: '#84AEEE',
  text: '#A3B2BB',
  code: '#74C79A',
  archive: '#D4B659',
  other: '#A8A092'
}

export const lightColors = {
  surface: '#F8F6F1',
  surfaceSunken: '#EFE8DC',
  surfaceRaised: '#FDFCF9',
  text: '#211E1A',
  textSecondary: '#5E5850',
  textTertiary: '#6B645A',
  border: '#D5CDBF',
  divider: '#94774426',
  accent: '#C23114',
  accentWash: '#C231141A',
  onAccent: '#FFFFFF',
  pressed: '#211E1A12',
  scrim: '#15120F66',
  shadow: '#15120F33',
  error: '#B3261E',
  warning: '#8A6100',
  success: '#26734A',
  typeGroups: lightTypeGroups
}

export const darkColors = {
  surface: '#15120F',
  surfaceSunken: '#201B17',
  surfaceRaised: '#26211C',
  text: '#F2ECE3',
  textSecondary: '#B5AC9F',
  textTertiary: '#9A9184',
  border: '#3D362E',
  divider: '#E7D0AF1A',
  accent: '#FF6A4A',
  accentWash: '#FF6A4A1F',
  onAccent: '#15120F',
  pressed: '#F2ECE314',
  scrim: '#00000099',
  shadow: '#00000080',
  error: '#FF8A80',
  warning: '#E3B448',
  success: '#74C79A',
  typeGroups: darkTypeGroups
}

export const playerColors = {
  ...darkColors,
  surface: '#0E0907',
  surfaceSunken: '#1A110D',
  surfaceRaised: '#1A110D',
  text: '#F6E9E1',
  textSecondary: '#C4ABA0',
  textTertiary: '#A08A80',
  border: '#4A2A20',
  divider: '#CF745726',
  onAccent: '#0E0907'
}

// color is #RRGGBB; opacity is 0 to 1.
export function applyOpacity (color, opacity) {
  return color + Math.round(opacity * 255).toString(16).padStart(2, '0')
}
