// Highlights source code and returns each line as HTML that stands on its own.

import { highlightCode } from '../text/highlight-code.js'

// A comment or string can span lines, so each line reopens the spans that the previous one left open.
function splitHtmlLines (html) {
  const openTags = []
  return html.split('\n').map(line => {
    const prefix = openTags.join('')
    for (const [tag] of line.matchAll(/<\/?span[^>]*>/g)) {
      if (tag === '</span>') openTags.pop()
      else openTags.push(tag)
    }
    return prefix + line + '</span>'.repeat(openTags.length)
  })
}

// Returns { htmlLines, languageName }, or null for an unknown language.
export async function highlightLines (bytes, { lines, language }) {
  const result = highlightCode(lines.join('\n'), language)
  return result && { htmlLines: splitHtmlLines(result.html), languageName: result.languageName }
}
