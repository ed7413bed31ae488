// Finds the video that a subtitle file belongs to: the reverse of find-sibling-subtitles.js, plus stored links.

import { toFile } from '#src/core/library/records.js'

import { findOnlyVideo, findVideosByStem } from './find-related-files.js'
import { getStemKey, isNamedByTagsOnly, matchSubtitleName, SUBTITLE_DIRECTORY_NAME_KEYS, TAG_SEPARATORS } from './subtitle-names.js'

async function findLinkedVideo (library, subtitleFile) {
  const [row] = await library.database.query(
    'SELECT files.* FROM usable_subtitle_links JOIN files ON files.id = video_file_id WHERE subtitle_file_id = ? LIMIT 1',
    [subtitleFile.id]
  )
  return row ? toFile(row) : null
}

async function findVideoByName (library, directoryId, subtitleFile) {
  const subtitleKey = getStemKey(subtitleFile.name)
  const stemKeys = [subtitleKey]
  for (let index = 1; index < subtitleKey.length; index++) {
    if (TAG_SEPARATORS.includes(subtitleKey[index])) stemKeys.push(subtitleKey.slice(0, index))
  }
  const videos = await findVideosByStem(library, { directoryId, stemKeys })
  return videos.find(video => matchSubtitleName(video.name, subtitleFile.name)) ?? null
}

async function findVideoAboveSubtitleDirectory (library, subtitleFile) {
  const [row] = await library.database.query(
    `SELECT own.name_key, own.parent_id, parent.name_key AS parent_name_key, parent.parent_id AS grandparent_id
     FROM directories AS own JOIN directories AS parent ON parent.id = own.parent_id WHERE own.id = ?`,
    [subtitleFile.directoryId]
  )
  if (SUBTITLE_DIRECTORY_NAME_KEYS.includes(row?.name_key)) {
    const video = await findVideoByName(library, row.parent_id, subtitleFile)
    return video ?? (isNamedByTagsOnly(subtitleFile.name) ? findOnlyVideo(library, { directoryId: row.parent_id }) : null)
  }
  if (SUBTITLE_DIRECTORY_NAME_KEYS.includes(row?.parent_name_key)) {
    const [video] = await findVideosByStem(library, { directoryId: row.grandparent_id, stemKeys: [row.name_key] })
    return video ?? null
  }
  return null
}

// Returns a file record, or null.
export async function findVideoForSubtitle (library, { subtitleFile }) {
  return await findVideoByName(library, subtitleFile.directoryId, subtitleFile) ??
    await findVideoAboveSubtitleDirectory(library, subtitleFile) ??
    await findLinkedVideo(library, subtitleFile)
}
