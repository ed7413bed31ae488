// Attaches a subtitle file to a video. A file that does not parse is refused.

import { loadSubtitles } from './load-subtitles.js'
import { getSubtitleSettings } from './subtitle-settings.js'

export async function linkSubtitle (library, { videoFile, subtitleFile }) {
  const settingsByFileId = await getSubtitleSettings(library, { fileIds: [subtitleFile.id] })
  await loadSubtitles(library, { file: subtitleFile, encoding: settingsByFileId.get(subtitleFile.id).encoding })
  await library.database.executeBatch([{
    sql: `INSERT OR IGNORE INTO subtitle_links (video_file_id, subtitle_file_id)
          SELECT video.id, subtitle.id FROM files AS video, files AS subtitle
          WHERE video.id = ? AND subtitle.id = ? AND video.is_vault = subtitle.is_vault`,
    params: [videoFile.id, subtitleFile.id]
  }])
}
