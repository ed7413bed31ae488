// Reads an element's text as one string, and wraps ranges of that string in <mark>.

// No match spans two blocks: a query has no line ends, and neighbouring terms merge across one character only.
export const BLOCK_SEPARATOR = '\n\n'

const BLOCK_SELECTOR = 'div, p, li, td, th, pre, h1, h2, h3, h4, h5, h6, blockquote, section'
const IGNORED_SELECTOR = 'style, svg text, .unsearchable'

// Returns the text, and each text node with its offset in it.
export function readText (root) {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT | NodeFilter.SHOW_ELEMENT, node => (
    node.matches?.(IGNORED_SELECTOR) ? NodeFilter.FILTER_REJECT : NodeFilter.FILTER_ACCEPT
  ))
  const spans = []
  let text = ''
  let previousBlock = null
  while (walker.nextNode()) {
    const node = walker.currentNode
    if (node.nodeName === 'BR') previousBlock = null
    if (node.nodeType !== Node.TEXT_NODE) continue
    const block = node.parentElement.closest(BLOCK_SELECTOR)
    if (block !== previousBlock && spans.length > 0) text += BLOCK_SEPARATOR
    previousBlock = block
    spans.push({ node, start: text.length, end: text.length + node.length })
    text += node.data.replaceAll('\n', ' ')
  }
  return { text, spans }
}

// Returns, for each of the ordered ranges, its parts as { node, start, end } with offsets in that text node.
export function locateRanges (spans, ranges) {
  let spanIndex = 0
  return ranges.map(({ start, end }) => {
    while (spans[spanIndex].end <= start) spanIndex++
    const parts = []
    for (let index = spanIndex; spans[index]?.start < end; index++) {
      const span = spans[index]
      parts.push({ node: span.node, start: Math.max(start, span.start) - span.start, end: Math.min(end, span.end) - span.start })
    }
    return parts
  })
}

// Returns the marks of each located range. Splitting from the end keeps the earlier offsets valid.
export function addMarks (locatedRanges) {
  const wrapPart = ({ node, start, end }) => {
    const mark = Object.assign(document.createElement('mark'), { className: 'match' })
    node.splitText(end)
    const matchedNode = node.splitText(start)
    matchedNode.replaceWith(mark)
    mark.append(matchedNode)
    return mark
  }
  return [...locatedRanges].reverse().map(parts => parts.map(wrapPart)).reverse()
}

export function removeMarks (root) {
  const parents = new Set()
  for (const mark of root.querySelectorAll('mark.match')) {
    parents.add(mark.parentNode)
    mark.replaceWith(...mark.childNodes)
  }
  for (const parent of parents) parent.normalize()
  root.querySelector('.has-current-match')?.classList.remove('has-current-match')
}
