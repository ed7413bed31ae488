// A short album with tags and cover art, in three audio formats.

import { drawAlbumCover } from './artwork.mjs'
import { synthesizeMusic } from './synthesize-music.mjs'
import { getOutputPath, getTemporaryPath, rasterizeSvg, runFfmpeg } from './tools.mjs'

const ALBUM = 'Harbour Tapes'
const CODEC_ARGUMENTS = {
  mp3: ['-b:a', '48k', '-id3v2_version', 3],
  m4a: ['-c:a', 'aac', '-b:a', '48k'],
  flac: ['-sample_fmt', 's16', '-compression_level', 12]
}
const TRACKS = [
  { title: 'First Light', extension: 'mp3', durationSeconds: 42, rootNote: 60, stepSeconds: 0.36 },
  { title: 'Slack Water', extension: 'm4a', durationSeconds: 38, rootNote: 57, stepSeconds: 0.5 },
  { title: 'Low Tide', extension: 'flac', durationSeconds: 48, rootNote: 55, stepSeconds: 0.42 },
  { title: 'Breakwater', extension: 'mp3', durationSeconds: 35, rootNote: 62, stepSeconds: 0.27 },
  { title: 'Night Ferry', extension: 'm4a', durationSeconds: 44, rootNote: 53, stepSeconds: 0.55 }
]

export async function generateAlbum (page) {
  const coverPath = await rasterizeSvg(page, drawAlbumCover(), getTemporaryPath('cover.jpg'))
  for (const [trackIndex, track] of TRACKS.entries()) {
    const tags = { title: track.title, artist: 'Sheaf Samples', album: ALBUM, track: `${trackIndex + 1}/${TRACKS.length}`, genre: 'Ambient' }
    runFfmpeg(
      synthesizeMusic(track),
      ['-i', coverPath, '-map', 0, '-map', 1, '-c:v', 'copy', '-disposition:v', 'attached_pic', '-metadata:s:v', 'comment=Cover (front)'],
      CODEC_ARGUMENTS[track.extension],
      Object.entries(tags).map(([key, value]) => ['-metadata', `${key}=${value}`]),
      getOutputPath(`Music/${ALBUM}/0${trackIndex + 1} ${track.title}.${track.extension}`)
    )
  }
}
