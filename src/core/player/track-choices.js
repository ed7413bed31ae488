// Stores the tracks chosen for a video, and finds the choice that an episode inherits from its series.

import { getStemKey } from '#src/core/subtitles/subtitle-names.js'

import { toInheritedChoice } from './track-preference.js'

const MAX_NEIGHBOR_COUNT = 100

// Episodes share the text before their first number. Returns null for a name without a number.
function getSeriesKey (name) {
  const stemKey = getStemKey(name)
  const digitIndex = stemKey.search(/\d/)
  return digitIndex === -1 ? null : stemKey.slice(0, digitIndex).replace(/[\s._-]+/g, ' ')
}

// Returns { audio, subtitle }, each a choice or null. The video's own choice comes first, then `previousChoices` from the
// video that played just before, then the latest choice for an episode of the same series in the same directory.
export async function getTrackChoices (library, { videoFile, previousChoices }) {
  const rows = await library.database.query(
    `SELECT video_file_id, track_type, choice, name FROM track_choices CROSS JOIN files ON files.id = video_file_id
     WHERE directory_id = ? ORDER BY video_file_id = ? DESC, chosen_at DESC LIMIT ?`,
    [videoFile.directoryId, videoFile.id, MAX_NEIGHBOR_COUNT]
  )
  const seriesKey = getSeriesKey(videoFile.name)
  function findChoice (trackType) {
    const typeRows = rows.filter(row => row.track_type === trackType)
    if (typeRows[0]?.video_file_id === videoFile.id) return JSON.parse(typeRows[0].choice)
    const seriesRow = typeRows.find(row => seriesKey !== null && getSeriesKey(row.name) === seriesKey)
    return toInheritedChoice(previousChoices?.[trackType] ?? (seriesRow ? JSON.parse(seriesRow.choice) : null))
  }
  return { audio: findChoice('audio'), subtitle: findChoice('subtitle') }
}

// Selecting from `files` makes this a no-op for a video that was deleted meanwhile.
export async function saveTrackChoice (library, { videoFileId, trackType, choice }) {
  await library.database.executeBatch([{
    sql: 'INSERT OR REPLACE INTO track_choices (video_file_id, track_type, choice, chosen_at) SELECT id, ?, ?, ? FROM files WHERE id = ?',
    params: [trackType, JSON.stringify(choice), library.getTime(), videoFileId]
  }])
}
