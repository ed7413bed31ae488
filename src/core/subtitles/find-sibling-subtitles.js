// Finds the subtitle files that belong to a video by their name and location.

import {
  findFilesNamedAfter, findOnlyVideo, findSubdirectoryIds, isSubtitleFile, listSubtitleFiles
} from './find-related-files.js'
import { getStemKey, isNamedByTagsOnly, matchSubtitleName, parseStandaloneName, SUBTITLE_DIRECTORY_NAME_KEYS } from './subtitle-names.js'

const toSubtitle = (file, { language, role, title }) => ({ file, language, role, title })

const toStandaloneSubtitle = file => toSubtitle(file, parseStandaloneName(file.name))

// "Film.Extras.srt" belongs to "Film.Extras.mkv" when that exists, and not to "Film.mkv".
function matchByName (videoFile, candidateFiles, longerNamedVideos) {
  return candidateFiles.filter(isSubtitleFile).flatMap(file => {
    const tags = matchSubtitleName(videoFile.name, file.name)
    return tags && !longerNamedVideos.some(video => matchSubtitleName(video.name, file.name)) ? [toSubtitle(file, tags)] : []
  })
}

// Subs/Film.en.srt, Subs/Film/2_English.srt, and Subs/English.srt beside the directory's only video.
async function findInSubtitleDirectory (library, { videoFile, directoryId, longerNamedVideos }) {
  const stemKey = getStemKey(videoFile.name)
  const subtitles = matchByName(videoFile, await findFilesNamedAfter(library, { directoryId, stemKey }), longerNamedVideos)
  const [episodeDirectoryId] = await findSubdirectoryIds(library, { parentId: directoryId, nameKeys: [stemKey] })
  if (episodeDirectoryId) {
    for (const file of await listSubtitleFiles(library, { directoryId: episodeDirectoryId })) {
      subtitles.push(toSubtitle(file, matchSubtitleName(videoFile.name, file.name) ?? parseStandaloneName(file.name)))
    }
  }
  if (await findOnlyVideo(library, { directoryId: videoFile.directoryId })) {
    const files = await listSubtitleFiles(library, { directoryId })
    subtitles.push(...files.filter(file => isNamedByTagsOnly(file.name) && !matchSubtitleName(videoFile.name, file.name)).map(toStandaloneSubtitle))
  }
  return subtitles
}

// Returns [{ file, language, role, title }].
export async function findSiblingSubtitles (library, { videoFile }) {
  const stemKey = getStemKey(videoFile.name)
  const siblingFiles = await findFilesNamedAfter(library, { directoryId: videoFile.directoryId, stemKey })
  const longerNamedVideos = siblingFiles.filter(file => file.typeGroup === 'video' && getStemKey(file.name).length > stemKey.length)
  const subtitles = matchByName(videoFile, siblingFiles, longerNamedVideos)
  for (const directoryId of await findSubdirectoryIds(library, { parentId: videoFile.directoryId, nameKeys: SUBTITLE_DIRECTORY_NAME_KEYS })) {
    subtitles.push(...await findInSubtitleDirectory(library, { videoFile, directoryId, longerNamedVideos }))
  }
  return subtitles
}
