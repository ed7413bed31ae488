// Gives ffprobe's streams the ids and raw names that libVLC reports.

const languageNames = new Intl.DisplayNames('en', { type: 'language' })

function getTrackId (stream, containerName) {
  if (containerName === 'flv') return stream.codec_type === 'audio' ? 0 : 1
  return containerName === 'asf' ? stream.index + 1 : stream.index
}

function getTrackName ({ tags = {} }, trackNumber) {
  const title = tags.title ?? `Track ${trackNumber}`
  const hasLanguage = /^[a-z]{2,3}$/.test(tags.language ?? '') && tags.language !== 'und'
  return hasLanguage ? `${title} - [${languageNames.of(tags.language)}]` : title
}

export function listTracks ({ streams, format }, codecType) {
  return streams
    .filter(stream => stream.codec_type === codecType)
    .map((stream, index) => ({ id: getTrackId(stream, format.format_name), name: getTrackName(stream, index + 1), stream }))
}
