// The indexed lookups behind subtitle matching. None of them reads a whole directory.
// A directory and its children are on the same side of the vault boundary, so no lookup crosses it.

import { toFile } from '#src/core/library/records.js'

import { SUBTITLE_FORMATS } from './parse-subtitles.js'
import { TAG_SEPARATORS } from './subtitle-names.js'

const MAX_RESULT_COUNT = 200
const MAX_CODE_POINT = '\u{10FFFF}'

export const isSubtitleFile = file => SUBTITLE_FORMATS.includes(file.format)

export const IS_SUBTITLE_SQL = `format IN (${SUBTITLE_FORMATS.map(format => `'${format}'`).join(', ')})`

// CROSS JOIN keeps the prefixes in the outer loop, so that each is one range of the name index.
async function findByPrefixes (library, directoryId, prefixes) {
  const rows = await library.database.query(
    `SELECT files.* FROM json_each(?) AS prefixes
     CROSS JOIN files INDEXED BY files_by_name_key
       ON directory_id = ? AND name_key >= prefixes.value AND name_key < prefixes.value || ?
     WHERE type_group = 'video' OR ${IS_SUBTITLE_SQL}
     LIMIT ?`,
    [JSON.stringify(prefixes), directoryId, MAX_CODE_POINT, MAX_RESULT_COUNT]
  )
  return rows.map(toFile)
}

// The videos and subtitles whose name is stemKey followed by a separator.
export function findFilesNamedAfter (library, { directoryId, stemKey }) {
  return findByPrefixes(library, directoryId, TAG_SEPARATORS.map(separator => stemKey + separator))
}

// The videos whose name, less the extension, is one of stemKeys.
export async function findVideosByStem (library, { directoryId, stemKeys }) {
  const rows = await library.database.query(
    `SELECT files.* FROM json_each(?) AS stems
     CROSS JOIN files INDEXED BY files_by_name_key
       ON directory_id = ? AND name_key >= stems.value || '.' AND name_key < stems.value || '/'
     WHERE type_group = 'video' AND name_key = stems.value || '.' || extension
     ORDER BY length(stems.value) DESC, sort_key`,
    [JSON.stringify(stemKeys), directoryId]
  )
  return rows.map(toFile)
}

export async function findSubdirectoryIds (library, { parentId, nameKeys }) {
  const rows = await library.database.query(
    'SELECT id FROM directories WHERE parent_id = ? AND name_key IN (SELECT value FROM json_each(?))',
    [parentId, JSON.stringify(nameKeys)]
  )
  return rows.map(row => row.id)
}

// Only for directories that exist to hold subtitles.
export async function listSubtitleFiles (library, { directoryId }) {
  const rows = await library.database.query(
    `SELECT * FROM files WHERE directory_id = ? AND ${IS_SUBTITLE_SQL} ORDER BY sort_key LIMIT ?`,
    [directoryId, MAX_RESULT_COUNT]
  )
  return rows.map(toFile)
}

// Returns the directory's video when it holds exactly one, and null otherwise.
export async function findOnlyVideo (library, { directoryId }) {
  const rows = await library.database.query("SELECT * FROM files WHERE directory_id = ? AND type_group = 'video' LIMIT 2", [directoryId])
  return rows.length === 1 ? toFile(rows[0]) : null
}
