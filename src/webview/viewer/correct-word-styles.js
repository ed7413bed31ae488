// Corrects the CSS that docx-preview writes, for phones and for right-to-left text.

const MONOSPACE_FONT_PATTERN = /courier|consolas|mono/i
const SERIF_FONT_PATTERN = /times|cambria|georgia|garamond|palatino|book|mincho|song|simsun|(^|[^s])[ -]serif/i

function getGenericFamily (family) {
  if (MONOSPACE_FONT_PATTERN.test(family)) return 'monospace'
  return SERIF_FONT_PATTERN.test(family) ? 'serif' : 'sans-serif'
}

export function correctWordStyles (css) {
  return css
    // Bullets are private-use characters of the Symbol and Wingdings fonts, which phones lack.
    .replace(/[\uf020-\uf0ff]/g, character => character === '\uf0a7' ? '▪' : '•')
    // Word's "left" means the side on which the paragraph starts.
    .replace(/text-align: (left|right)/g, (declaration, side) => `text-align: ${side === 'left' ? 'start' : 'end'}`)
    // Phones lack most Office fonts, and the browser's default is a serif face.
    .replace(/(font-family: |-font: )(?!var\()([^;\n]+);/g, (declaration, property, family) => `${property}${family}, ${getGenericFamily(family)};`)
}
