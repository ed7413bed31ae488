// Builds a cue's plain text and styled spans from the fragments that a markup parser found.

// Drops blank lines and the spaces around line breaks.
function trimLines (text) {
  const trimmedText = text.trim()
  return trimmedText.includes('\n') ? trimmedText.split('\n').map(line => line.trim()).filter(Boolean).join('\n') : trimmedText
}

// ASS line breaks and hard spaces, which SRT files converted from ASS also contain.
export function replaceAssEscapes (text) {
  return text.includes('\\') ? text.replace(/\\[Nn]/g, '\n').replaceAll('\\h', '\u00A0') : text
}

// Divides `text`, which is the fragments' text less some white space, at the fragments' boundaries.
function divideIntoSpans (text, fragments) {
  const spans = []
  let spanStart = 0
  for (const fragment of fragments) {
    let spanEnd = spanStart
    for (const word of fragment.text.match(/\S+/g) ?? []) spanEnd = text.indexOf(word, spanEnd) + word.length
    if (spanEnd > spanStart) spans.push({ ...fragment, text: text.slice(spanStart, spanEnd) })
    spanStart = spanEnd
  }
  return spans
}

// `fragments` is [{ text, isItalic, isBold }], none with empty text.
export function createCueContent (fragments, isTop) {
  if (fragments.length === 1) {
    const { isItalic, isBold } = fragments[0]
    const text = trimLines(fragments[0].text)
    return { text, spans: text && (isItalic || isBold) ? [{ text, isItalic, isBold }] : null, isTop }
  }
  const text = trimLines(fragments.map(fragment => fragment.text).join(''))
  const isStyled = text !== '' && fragments.some(fragment => fragment.isItalic || fragment.isBold)
  return { text, spans: isStyled ? divideIntoSpans(text, fragments) : null, isTop }
}

// `\an` and the ASS style field number positions as a keypad does; SSA's `\a` adds 4 for the top row and 8 for the middle.
export const isTopAlignment = (alignment, { isSsa }) => isSsa ? alignment >= 5 && alignment <= 7 : alignment >= 7
