// Font families and text variants. Each family is both a file name (Android) and a PostScript name (iOS).

// The bold file has its own family name: within one family, iOS resolves both names ending in Regular to one face.
export const fonts = {
  regular: 'CommitMono-400Regular',
  bold: 'CommitMono-600Regular',
  display: 'DepartureMono-Regular'
}

// Text in a bar that does not scroll grows less, so that the content keeps its room, as in the system's own bars.
export const MAX_BAR_FONT_SCALE = 1.4

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  meta: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  label: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
  reading: { fontSize: 16, lineHeight: 23 }
}
