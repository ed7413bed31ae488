// The subtitle files offered for a video, and those that the user can load for it.

import { getNameKey } from '#src/core/library/names.js'
import { toFile } from '#src/core/library/records.js'

import { findSiblingSubtitles } from './find-sibling-subtitles.js'
import { getSubtitleSettings } from './subtitle-settings.js'
import { parseStandaloneName } from './subtitle-names.js'

export const MAX_LOADABLE_COUNT = 50

const HAS_SUBTITLE_EXTENSION_SQL = "extension IN ('srt', 'vtt', 'ass', 'ssa')"
const NON_VAULT_SUBTITLES_SQL = `SELECT * FROM non_vault_files WHERE type_group = 'text' AND ${HAS_SUBTITLE_EXTENSION_SQL}`
const VAULT_SUBTITLES_SQL = `SELECT * FROM files WHERE directory_id IN (SELECT id FROM directories WHERE is_vault = 1) AND ${HAS_SUBTITLE_EXTENSION_SQL}`

async function listLinkedFiles (library, videoFile) {
  const rows = await library.database.query(
    'SELECT files.* FROM usable_subtitle_links JOIN files ON files.id = subtitle_file_id WHERE video_file_id = ? ORDER BY sort_key',
    [videoFile.id]
  )
  return rows.map(toFile)
}

// Returns [{ file, language, role, title, delayMs, encoding }]: siblings first, then the loaded files.
export async function listSubtitles (library, { videoFile }) {
  const subtitles = await findSiblingSubtitles(library, { videoFile })
  for (const file of await listLinkedFiles(library, videoFile)) {
    if (!subtitles.some(subtitle => subtitle.file.id === file.id)) subtitles.push({ file, ...parseStandaloneName(file.name) })
  }
  const settingsByFileId = await getSubtitleSettings(library, { fileIds: subtitles.map(subtitle => subtitle.file.id) })
  return subtitles.map(subtitle => ({ ...subtitle, ...settingsByFileId.get(subtitle.file.id) }))
}

// Subtitle files on the video's side of the vault boundary whose name contains `nameFilter`: its own directory first, then the newest.
export async function listLoadableSubtitles (library, { videoFile, nameFilter }) {
  const rows = await library.database.query(
    `${videoFile.isVault ? VAULT_SUBTITLES_SQL : NON_VAULT_SUBTITLES_SQL} AND instr(name_key, ?) > 0
     ORDER BY directory_id = ? DESC, created_at DESC, sort_key LIMIT ?`,
    [getNameKey(nameFilter.trim()), videoFile.directoryId, MAX_LOADABLE_COUNT]
  )
  return rows.map(toFile)
}
