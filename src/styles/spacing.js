// The 8 pt grid and the fixed sizes, in points.

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, page: 16 }

export const sizes = {
  line: 1,
  icon: 20,
  touchTarget: 44,
  button: 48,
  row: 52,
  header: 56,
  fileRow: 64,
  thumbnail: 48,
  dialogWidth: 400,
  sheetWidth: 560,
  // From this window width, pages may use two columns.
  wideLayout: 700,
  // Below this window height, as on a phone in landscape, bars shrink and drawings are left out.
  compactHeight: 480
}
