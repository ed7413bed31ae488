// Reads the dialogue of an ASS or SSA script through ass-compiler, for the transcript, search and the app's own overlay.

import { parse } from 'ass-compiler'

import { createCueContent, isTopAlignment, replaceAssEscapes } from './cue-content.js'

const DIALOGUE_PATTERN = /^[ \t]*Dialogue: ?[^,\n]*, ?\d+:\d/im
const RELEVANT_LINE_PATTERN = /^(?:\[|Format\s*:|Style\s*:|Dialogue\s*:)/i
const DEFAULT_EVENTS_HEADER = '[Events]\nFormat: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text'

// Longer lines are vector drawings, and ass-compiler's time grows with the square of a line's length.
const MAX_LINE_LENGTH = 4000

export const isAssScript = text => text.includes('Dialogue:') && DIALOGUE_PATTERN.test(text)

// ass-compiler throws on an [Events] section without a Format line; a script's own line replaces the default one.
function prepareScript (text) {
  const lines = text.split('\n').map(line => line.trim()).filter(line => line.length <= MAX_LINE_LENGTH && RELEVANT_LINE_PATTERN.test(line))
  return [DEFAULT_EVENTS_HEADER, ...lines].join('\n')
}

function readStyles (styles, isSsa) {
  return new Map(styles.map(style => [style.Name, {
    isItalic: Boolean(Number(style.Italic)),
    isBold: Boolean(Number(style.Bold)),
    isTop: isTopAlignment(Number(style.Alignment), { isSsa })
  }]))
}

function readContent (parsedText, style) {
  let { isItalic = false, isBold = false } = style
  let isTop = null
  let isDrawing = false
  const fragments = []
  for (const { tags, text } of parsedText) {
    for (const tag of tags) {
      if ('r' in tag) ({ isItalic = false, isBold = false } = style)
      if ('i' in tag) isItalic = Boolean(tag.i)
      if ('b' in tag) isBold = Boolean(tag.b)
      if ('p' in tag) isDrawing = Boolean(tag.p)
      if ('an' in tag || 'a' in tag) isTop ??= isTopAlignment(tag.an ?? tag.a, { isSsa: 'a' in tag })
    }
    if (text && !isDrawing) fragments.push({ text: replaceAssEscapes(text), isItalic, isBold })
  }
  return createCueContent(fragments, isTop ?? style.isTop ?? false)
}

// `text` has LF line endings. A dialogue line with missing fields or unreadable times is skipped.
export function parseAss (text) {
  const { styles, events } = parse(prepareScript(text))
  const stylesByName = readStyles(styles.style, /^\s?\[V4 Styles\]/im.test(text))
  return events.dialogue
    .filter(dialogue => dialogue.Text && Number.isFinite(dialogue.Start) && Number.isFinite(dialogue.End))
    .map(dialogue => ({
      startMs: Math.round(dialogue.Start * 1000),
      endMs: Math.round(dialogue.End * 1000),
      ...readContent(dialogue.Text.parsed, stylesByName.get(dialogue.Style?.replace(/^\*/, '')) ?? {})
    }))
}
