// Reads, for each matching file, the chunk that its snippet is cut from.

import { CHUNK_ID_STRIDE } from '#src/core/database/schema/search.js'

import { buildMatchExpression, toWholeWords } from './parse-query.js'
import { queryRowIds } from './result-pages.js'

const getFileRowId = chunkId => Math.floor(chunkId / CHUNK_ID_STRIDE)

// A file needs no lookup if it has one chunk, or has every term in its first. That spares the common words,
// which are the slowest to look up.
function listRowIdsToLocate (library, rowIds, terms) {
  const isMissingTerm = terms.map(() => "instr(' ' || tokens || ' ', ?) = 0").join(' OR ')
  return queryRowIds(
    library,
    `SELECT value AS row_id FROM json_each(?) AS ids CROSS JOIN search_chunks ON search_chunks.id = value * ${CHUNK_ID_STRIDE}
     WHERE tokens IS NOT NULL AND (${isMissingTerm})`,
    [JSON.stringify(rowIds), ...terms.map(({ text }) => ` ${text} `)]
  )
}

// One query for all the files, because FTS5 expands a prefix anew for each query.
function findFirstChunkIds (library, rowIds, terms) {
  return queryRowIds(
    library,
    `SELECT min(rowid) AS row_id FROM search_chunk_index
     WHERE search_chunk_index MATCH ? AND rowid >= CAST(? AS INTEGER) AND rowid < CAST(? AS INTEGER)
       AND rowid / ${CHUNK_ID_STRIDE} IN (SELECT value FROM json_each(?))
     GROUP BY rowid / ${CHUNK_ID_STRIDE}`,
    [buildMatchExpression(terms), Math.min(...rowIds) * CHUNK_ID_STRIDE, (Math.max(...rowIds) + 1) * CHUNK_ID_STRIDE, JSON.stringify(rowIds)]
  )
}

// Prefers a chunk with every term, as whole words if possible, and then one with the longest term, which tends to be the rarest.
async function findChunkIds (library, rowIds, terms) {
  const chunkIds = new Map(rowIds.map(rowId => [rowId, rowId * CHUNK_ID_STRIDE]))
  let remainingRowIds = await listRowIdsToLocate(library, rowIds, terms)
  const longestTerm = terms.reduce((longest, term) => term.text.length > longest.text.length ? term : longest)
  for (const requiredTerms of [toWholeWords(terms), terms, ...terms.length > 1 ? [[longestTerm]] : []]) {
    if (remainingRowIds.length === 0) break
    const foundChunkIds = await findFirstChunkIds(library, remainingRowIds, requiredTerms)
    for (const chunkId of foundChunkIds) chunkIds.set(getFileRowId(chunkId), chunkId)
    const foundRowIds = foundChunkIds.map(getFileRowId)
    remainingRowIds = remainingRowIds.filter(rowId => !foundRowIds.includes(rowId))
  }
  return [...chunkIds.values()]
}

/** Returns a Map from files.row_id to { text, anchors }. */
export async function findHitChunks (library, { rowIds, terms }) {
  if (rowIds.length === 0) return new Map()
  const rows = await library.database.query(
    'SELECT id, anchors, text FROM search_chunks WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(await findChunkIds(library, rowIds, terms))]
  )
  return new Map(rows.map(row => [getFileRowId(row.id), { text: row.text, anchors: JSON.parse(row.anchors) }]))
}
