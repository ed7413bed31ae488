import { loadPageModule } from '#dev/stand-ins/load-page-module.js'
import { convertMarkdown } from '#src/webview/operations/convert-markdown.js'
import { highlightLines } from '#src/webview/operations/highlight-lines.js'
import { joinTextItems } from '#src/webview/pdf/join-text-items.js'

describe('highlightLines', () => {
  test('reopens a comment on each of its lines', async () => {
    const { htmlLines } = await highlightLines(null, { lines: ['/* a', 'b */'], language: 'js' })
    expect(htmlLines).toEqual(['<span class="hljs-comment">/* a</span>', '<span class="hljs-comment">b */</span>'])
  })

  test('escapes markup in the source', async () => {
    const { htmlLines } = await highlightLines(null, { lines: ['<script>'], language: 'html' })
    expect(htmlLines[0]).not.toContain('<script')
  })

  test('returns null for an unknown language', async () => {
    expect(await highlightLines(null, { lines: ['a'], language: 'unknown' })).toBeNull()
  })
})

describe('convertMarkdown', () => {
  const convert = async text => (await convertMarkdown(Buffer.from(text), {})).html

  test('marks each block with its first line number', async () => {
    const html = await convert('# Title\r\n\r\n[id]: https://example.com\r\n\r\n```\r\na\r\n```\r\n\r\nEnd')
    expect(html).toContain('<span data-line="9"></span><p>End</p>')
  })

  test('shows front matter as a code block', async () => {
    expect(await convert('---\ntitle: A\n---\nBody')).toContain('<pre><code><span class="hljs-attr">title:')
  })
})

test('convertRtf does not carry a large heading on to the next paragraph', async () => {
  const { convertRtf } = loadPageModule('operations/convert-rtf.js')
  const { html } = await convertRtf(Buffer.from('{\\rtf1\\pard\\fs40 Title\\fs24\\par Body\\par}'))
  expect(html).toMatch(/<p[^>]*><span[^>]*12pt[^>]*>Body/)
})

describe('joinTextItems', () => {
  const createItems = (...texts) => texts.map((str, index) => ({ str, dir: /[\u0590-\ufefc]/.test(str) ? 'rtl' : 'ltr', transform: [1, 0, 0, 1, index * 50, 0] }))

  test('puts right-to-left words, drawn from the left, in reading order', () => {
    expect(joinTextItems(createItems('עולם', ' ', 'שלום'))).toBe('שלום עולם')
  })

  test('keeps the order of a Latin phrase inside a right-to-left line', () => {
    expect(joinTextItems(createItems('עולםעולם', ' ', 'New', ' ', 'York', ' ', 'שלום'))).toBe('שלום New York עולםעולם')
  })

  test('leaves a mostly left-to-right line in drawing order', () => {
    expect(joinTextItems(createItems('The word', ' ', 'שלום', ' ', 'means peace'))).toBe('The word שלום means peace')
  })

  test('expands ligatures and positional forms', () => {
    expect(joinTextItems(createItems('\u0627\ufccb\ufec4\ufeee\u0637'))).toBe('الخطوط')
  })
})
