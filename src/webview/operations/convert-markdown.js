// Converts Markdown to unsanitized HTML, with a `data-line` marker before each top-level block.

import { Marked } from 'marked'

import { highlightCode } from '../text/highlight-code.js'
import { decodeText } from './decode-text.js'

const FRONT_MATTER_PATTERN = /^---\n(\w[^\n]*:[\s\S]*?)\n---(?=\n|$)/

const marked = new Marked({
  renderer: {
    code ({ text, lang }) {
      const result = highlightCode(text, lang?.split(/\s/)[0] ?? '')
      // False selects the default renderer.
      return result !== null && `<pre><code>${result.html}</code></pre>`
    }
  }
})

export async function convertMarkdown (bytes, options) {
  const { text, encoding } = await decodeText(bytes, options)
  const source = text.replace(/\r\n?/g, '\n').replace(FRONT_MATTER_PATTERN, '```yaml\n$1\n```')
  let lineNumber = 1
  const blocks = marked.lexer(source).map(token => {
    const marker = `<span data-line="${lineNumber}"></span>`
    lineNumber += token.raw.split('\n').length - 1
    return token.type === 'space' ? '' : marker + marked.parser([token])
  })
  return { html: blocks.join(''), encoding }
}
