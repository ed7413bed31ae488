import { readFileSync } from 'node:fs'
import { basename } from 'node:path'

import { PAGE_SIZE } from '#src/core/search/result-pages.js'
import { searchContent } from '#src/core/search/search-content.js'
import { buildFillerLines, createIndexedLibrary, listContentMatches, listHighlights } from '#test/support/search-helpers.js'

const SUBTITLES = '1\n00:00:01,000 --> 00:00:02,000\nIs it frozen?\n\n2\n00:18:42,000 --> 00:18:45,000\nWe sail at a <i>quarter</i> past five.\n'

async function findFirstResult (contentsByName, query, filters) {
  const { library, files } = await createIndexedLibrary(contentsByName)
  const { results: [result] } = await searchContent(library, { query, filters })
  return { result, files }
}

test.each([
  ['a prefix', 'The Quarterly review', 'quarter', ['Quarter']],
  ['accented text', 'Droga do Łodzi, Straße 5', 'lodzi strasse', ['Łodzi', 'Straße']],
  ['a word inside camelCase', 'findOrderByDate(day)', 'orderby', ['OrderBy']],
  ['a word inside snake_case', 'def build_quarter_range():', 'range', ['range']],
  ['two Han characters', '今年的季度财务报告已经完成', '财务', ['财务']],
  ['a longer Han phrase', '今年的季度财务报告已经完成', '季度财务报告', ['季度财务报告']],
  ['a word inside a Korean compound', '올해 재무보고서를 제출합니다', '보고서', ['보고서']],
  ['a word inside Thai text', 'รายงานประจำไตรมาสของบริษัท', 'ไตรมาส', ['ไตรมาส']],
  ['FTS5 operators as words', 'near OR not far', 'NEAR( "or" NOT*', ['near OR not']]
])('finds %s', async (_, content, query, expectedHighlights) => {
  const { result } = await findFirstResult({ 'a.txt': content }, query)
  expect(listHighlights(result.snippet)).toEqual(expectedHighlights)
})

test.each([
  ['only one of two terms', 'alpha beta', 'alpha gamma'],
  ['the query inside a word', 'headquarters', 'quarter'],
  ['the characters of a Han phrase apart', '东京和京都是两个城市', '东京都'],
  ['punctuation only', 'alpha %%', '%%']
])('does not match text with %s', async (_, content, query) => {
  expect((await findFirstResult({ 'a.txt': content }, query)).result).toBeUndefined()
})

test('ranks whole words before longer words, and newer files first', async () => {
  const { library } = await createIndexedLibrary({ 'a.txt': 'quarter', 'b.txt': 'quarterly', 'c.txt': 'quarter' })
  expect(await listContentMatches(library, 'quarter')).toEqual(['c.txt', 'a.txt', 'b.txt'])
})

test('gives the line of a hit deep in a large file', async () => {
  const { result } = await findFirstResult({ 'a.log': `${buildFillerLines(9000)}disk failure\n${buildFillerLines(500)}` }, 'failure')
  expect(result).toMatchObject({ position: { line: 9001 }, snippet: { text: 'disk failure' } })
})

test('prefers a whole word in a later chunk to a longer word in the first', async () => {
  const { result } = await findFirstResult({ 'a.txt': `quarterly\n${buildFillerLines(500)}quarter` }, 'quarter')
  expect(result.position).toEqual({ line: 502 })
})

test('gives the first of the hits in several chunks', async () => {
  const { result } = await findFirstResult({ 'a.txt': `north\nquarter\n${buildFillerLines(500)}quarter` }, 'quarter')
  expect(result.position).toEqual({ line: 2 })
})

test('matches terms that lie in different chunks, and shows the longest', async () => {
  const { result } = await findFirstResult({ 'a.txt': `north\n${buildFillerLines(500)}lighthouse` }, 'north lighthouse')
  expect(result.position).toEqual({ line: 502 })
})

test('indexes only the first 2 MB of text', async () => {
  const { library } = await createIndexedLibrary({ 'a.log': `${buildFillerLines(53_000)}inside\n${buildFillerLines(1000)}beyond` })
  expect([await listContentMatches(library, 'inside'), await listContentMatches(library, 'beyond')]).toEqual([['a.log'], []])
})

test.each([
  ['Inbox/Q3 board report.pdf', 'renewals', { page: 4 }],
  ['Work/Launch plan.pptx', 'cabins', { slide: 2 }],
  ['Inbox/Budget 2027.xlsx', 'quarterly', { sheet: 2 }],
  ['Clients/Harbour ferries/Proposal.docx', 'fog', {}],
  ['Work/Notes/Meeting notes.rtf', 'cafe', {}]
])('gives the position of a hit in %s', async (path, query, expectedPosition) => {
  const { result } = await findFirstResult({ [basename(path)]: readFileSync(`dev/sample-library/files/${path}`) }, query)
  expect(result.position).toEqual(expectedPosition)
})

describe('dialogue', () => {
  const EPISODE = { 'Pilot.mkv': 'video', 'Pilot.en.srt': SUBTITLES }

  test('shows a hit in a subtitle file as its video, at the time of the cue', async () => {
    const { result, files: [video, subtitleFile] } = await findFirstResult(EPISODE, 'quarter')
    expect(result).toMatchObject({
      file: { id: video.id },
      snippet: { text: 'We sail at a quarter past five.' },
      position: { timeMs: 1_122_000, subtitleFileId: subtitleFile.id }
    })
  })

  test('shows a subtitle file without a video as itself', async () => {
    const { result } = await findFirstResult({ 'Pilot.en.srt': SUBTITLES }, 'quarter')
    expect([result.file.name, result.position]).toEqual(['Pilot.en.srt', {}])
  })

  test('the video filter keeps dialogue and drops other text', async () => {
    const { library } = await createIndexedLibrary({ ...EPISODE, 'Other.srt': SUBTITLES, 'notes.txt': 'quarter' })
    expect(await listContentMatches(library, 'quarter', { typeGroup: 'video' })).toEqual(['Pilot.mkv'])
  })

  test('the video filter reads past a page of subtitle files without a video', async () => {
    const orphans = Object.fromEntries(Array.from({ length: PAGE_SIZE }, (_, index) => [`Other ${index}.srt`, SUBTITLES]))
    const { library } = await createIndexedLibrary({ ...EPISODE, ...orphans })
    expect(await listContentMatches(library, 'quarter', { typeGroup: 'video' })).toEqual(['Pilot.mkv'])
  })

  test('the text filter shows the subtitle file itself', async () => {
    expect((await findFirstResult(EPISODE, 'quarter', { typeGroup: 'text' })).result.file.name).toBe('Pilot.en.srt')
  })
})
