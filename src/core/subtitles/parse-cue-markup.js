// Reads the markup of an SRT or WebVTT cue: italic, bold and top placement are kept, and every other tag is removed.

import { createCueContent, isTopAlignment, replaceAssEscapes } from './cue-content.js'

// An HTML-like tag, a WebVTT karaoke timestamp, an ASS override block, or a MicroDVD or brace-style control code.
// "2<3" and "{sighs}" are dialogue.
const TAG_PATTERN = /(<\/?[a-z][^<>\n]*>|< ?\/? ?[ibu] ?>|<\d+:[\d:.]+>|\{(?:\\|[a-z]:)[^{}\n]*\}|\{\/?[ibu]\})/i
const STYLE_TAG_PATTERN = /^[<{] ?(\/?) ?([ib])[\s.>}]/i
const OVERRIDE_PATTERN = /\\(an|a|i|b)(\d+)/g
const ENTITY_PATTERN = /&(?:#(\d{1,7})|#x([\da-f]{1,6})|([a-z]{2,4}));/gi
const NAMED_ENTITIES = new Map(Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: '\u00A0', lrm: '\u200E', rlm: '\u200F' }))
const MAX_CODE_POINT = 0x10FFFF

function decodeEntity (entity, decimalDigits, hexadecimalDigits, name) {
  if (name) return NAMED_ENTITIES.get(name) ?? entity
  const codePoint = decimalDigits ? Number(decimalDigits) : parseInt(hexadecimalDigits, 16)
  return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity
}

const decodeEscapes = text => replaceAssEscapes(text.includes('&') ? text.replace(ENTITY_PATTERN, decodeEntity) : text)

const hasMarkup = text => text.includes('<') || text.includes('{') || text.includes('&') || text.includes('\\')

function applyOverrides (block, state) {
  for (const [, name, value] of block.matchAll(OVERRIDE_PATTERN)) {
    if (name === 'i') state.isItalic = value !== '0'
    else if (name === 'b') state.isBold = value !== '0'
    else state.isTop ??= isTopAlignment(Number(value), { isSsa: name === 'a' })
  }
}

function applyTag (tag, state) {
  if (tag[1] === '\\') return applyOverrides(tag, state)
  const match = STYLE_TAG_PATTERN.exec(tag)
  if (match) state[match[2].toLowerCase() === 'i' ? 'isItalic' : 'isBold'] = !match[1]
}

// `markup` has no blank or padded lines.
export function parseCueMarkup (markup) {
  if (!hasMarkup(markup)) return { text: markup, spans: null, isTop: false }
  const state = { isItalic: false, isBold: false, isTop: null }
  const fragments = []
  // Text is at the even indexes and tags at the odd ones.
  const parts = markup.split(TAG_PATTERN)
  for (let index = 0; index < parts.length; index++) {
    const part = parts[index]
    if (index % 2 === 0) {
      if (part) fragments.push({ text: decodeEscapes(part), isItalic: state.isItalic, isBold: state.isBold })
    } else if (part.length > 3 && part.slice(0, 3).toLowerCase() === '<br') {
      fragments.push({ text: '\n', isItalic: false, isBold: false })
    } else {
      applyTag(part, state)
    }
  }
  return createCueContent(fragments, state.isTop === true)
}
