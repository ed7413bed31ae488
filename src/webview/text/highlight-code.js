// Syntax highlighting for a file extension or the language tag of a Markdown code block.

import highlighter from 'highlight.js'

// Extensions that highlight.js does not know, or takes for another language.
const LANGUAGE_ALIASES = {
  m: 'objectivec',
  pyi: 'python',
  ipynb: 'json',
  jsonl: 'json',
  ndjson: 'json',
  vue: 'xml',
  svelte: 'xml',
  astro: 'xml',
  htm: 'xml',
  sass: 'scss',
  fish: 'bash',
  env: 'bash',
  cfg: 'ini',
  conf: 'ini',
  jl: 'julia',
  asm: 'x86asm',
  s: 'armasm',
  ssa: 'ini',
  ass: 'ini'
}

// Returns { html, languageName }, or null for an unknown language. The text in `html` is escaped.
export function highlightCode (text, tag) {
  const language = Object.hasOwn(LANGUAGE_ALIASES, tag) ? LANGUAGE_ALIASES[tag] : tag
  const definition = highlighter.getLanguage(language)
  if (!definition) return null
  return { html: highlighter.highlight(text, { language, ignoreIllegals: true }).value, languageName: definition.name }
}
