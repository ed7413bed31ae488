// Finds files by their text, each with a snippet and the position of its hit. Whole-word matches lead; the newest come first.

import { IS_SUBTITLE_SQL } from '#src/core/subtitles/find-related-files.js'
import { findVideoForSubtitle } from '#src/core/subtitles/find-video-for-subtitle.js'

import { buildSnippet } from './build-snippet.js'
import { findHitChunks } from './find-hit-chunks.js'
import { buildMatchExpression, parseQuery, toWholeWords } from './parse-query.js'
import { getRowIdLimit, queryRowIds, readResultPage, readResultsByFileId } from './result-pages.js'
import { buildFilterCondition } from './search-filters.js'

async function findRowIds (library, { terms, filters, limit }) {
  // A video's text is in its subtitle files.
  const filter = await buildFilterCondition(library, filters, filters.typeGroup === 'video' ? IS_SUBTITLE_SQL : undefined)
  const findMatches = matchTerms => queryRowIds(
    library,
    `SELECT row_id FROM search_text_index CROSS JOIN non_vault_files AS files ON row_id = search_text_index.rowid
     WHERE search_text_index MATCH ? AND ${filter.sql} ORDER BY search_text_index.rowid DESC LIMIT ?`,
    [buildMatchExpression(matchTerms), ...filter.params, limit]
  )
  // FTS5 reads a whole word's matches lazily, but merges all those of a long prefix up front. A common word never gets that far.
  const wholeWordRowIds = await findMatches(toWholeWords(terms))
  if (wholeWordRowIds.length === limit) return wholeWordRowIds
  return [...new Set([...wholeWordRowIds, ...await findMatches(terms)])].slice(0, limit)
}

// A hit in a subtitle file becomes a hit in its video. Without a video, the file opens as text, where a time means nothing.
async function resolveDialogue (library, result, { typeGroup }) {
  const video = typeGroup === 'text' ? null : await findVideoForSubtitle(library, { subtitleFile: result.file })
  const [videoResult] = await readResultsByFileId(library, video ? [video.id] : [])
  if (!videoResult) return typeGroup === 'video' ? null : { ...result, position: {} }
  const position = { timeMs: result.position.timeMs, subtitleFileId: result.file.id }
  return { ...result, file: videoResult.file, directoryPath: videoResult.directoryPath, position }
}

/** Returns a result page. Each result also has snippet: { text, ranges }, and the position and term that the viewer takes. */
export async function searchContent (library, { query, filters = {}, offset = 0 }) {
  const terms = parseQuery(query)
  const rowIds = terms.length === 0 ? [] : await findRowIds(library, { terms, filters, limit: getRowIdLimit(offset) })
  const page = await readResultPage(library, { rowIds, offset })
  const chunks = await findHitChunks(library, { rowIds: page.results.map(({ rowId }) => rowId), terms })

  const results = []
  // A file that was deleted or moved to the vault between the queries has no chunk.
  for (const fileResult of page.results.filter(({ rowId }) => chunks.has(rowId))) {
    const textResult = { ...fileResult, term: query, ...buildSnippet(chunks.get(fileResult.rowId), terms) }
    const result = textResult.position.timeMs === undefined ? textResult : await resolveDialogue(library, textResult, filters)
    if (result) results.push(result)
  }
  // The video filter can drop a whole page, which the screen would take for the end of the results.
  if (results.length === 0 && page.nextOffset !== null) return searchContent(library, { query, filters, offset: page.nextOffset })
  return { ...page, results, matchCount: page.matchCount - (page.results.length - results.length) }
}
