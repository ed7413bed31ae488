// Joins pdf.js's text items into lines in logical order.

// Latin ligatures, and the positional forms and ligatures of Hebrew and Arabic.
const PRESENTATION_FORMS_PATTERN = /[\ufb00-\ufdff\ufe70-\ufefc]+/g

const getLeftEdge = item => item.transform[4]
const isLeftToRightText = item => item.dir === 'ltr' && /[\p{L}\p{N}]/u.test(item.str)
const sumLengths = items => items.reduce((sum, item) => sum + item.str.length, 0)

// pdf.js reorders the characters within an item, but leaves the items in drawing order, usually left to right.
function orderLogically (items) {
  if (sumLengths(items.filter(item => item.dir === 'rtl')) <= sumLengths(items.filter(isLeftToRightText))) return items
  const visualItems = [...items].sort((first, second) => getLeftEdge(first) - getLeftEdge(second))
  // An embedded left-to-right run, with the spaces inside it, keeps its own order.
  const directions = visualItems.map(item => item.dir === 'rtl' ? 'R' : isLeftToRightText(item) ? 'L' : 'N').join('')
  return [...directions.matchAll(/L(?:N*L)*|./g)].reverse().flatMap(run => visualItems.slice(run.index, run.index + run[0].length))
}

export function joinTextItems (items) {
  const lines = [[]]
  for (const item of items) {
    lines.at(-1).push(item)
    if (item.hasEOL) lines.push([])
  }
  return lines
    .map(lineItems => orderLogically(lineItems).map(item => item.str).join(''))
    .join('\n')
    .replace(PRESENTATION_FORMS_PATTERN, forms => forms.normalize('NFKC'))
}
