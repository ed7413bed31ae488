// A video's audio and subtitle tracks, the selected ones, and the actions that change and remember them.

import { useMemo, useState } from 'react'
import { useDispatch } from 'react-redux'

import { describeAudioTracks, describeSubtitleTracks } from '#src/core/player/describe-tracks.js'
import { selectAudioTrack, selectSubtitleTrack, toTrackChoice } from '#src/core/player/track-preference.js'
import { parseLanguage } from '#src/core/subtitles/languages.js'
import { showErrorToast } from '#src/store/toasts.js'
import {
  useGetTagTracksQuery, useListSubtitlesQuery, useSaveSubtitleSettingsMutation, useSaveTrackChoiceMutation
} from '#src/store/video/endpoints.js'

const NO_TRACKS = []

const getDeviceLanguage = () => parseLanguage(new Intl.DateTimeFormat().resolvedOptions().locale.split('-')[0])

// `media` is the engine's load event, or null before it.
export function useVideoTracks ({ file, media, initialChoices, initialSubtitles }) {
  const dispatch = useDispatch()
  const [deviceLanguage] = useState(getDeviceLanguage)
  const [choices, setChoices] = useState(initialChoices)
  const [settingsByFileId, setSettingsByFileId] = useState({})
  const [shownSubtitle, setShownSubtitle] = useState(null)
  const [saveTrackChoice] = useSaveTrackChoiceMutation()
  const [saveSubtitleSettings] = useSaveSubtitleSettingsMutation()
  // Tags only refine the labels and defaults, so a container without a tag reader plays without them.
  const { data: tagTracks = NO_TRACKS } = useGetTagTracksQuery({ videoFile: file })
  const { data: listedSubtitles = initialSubtitles } = useListSubtitlesQuery({ videoFile: file })
  // The file being shown stays listed when renaming or moving the video ends their match.
  const subtitles = useMemo(() => {
    const isUnlisted = shownSubtitle && !listedSubtitles.some(listed => listed.file.id === shownSubtitle.file.id)
    return isUnlisted ? [...listedSubtitles, shownSubtitle] : listedSubtitles
  }, [listedSubtitles, shownSubtitle])

  const audioTracks = useMemo(() => describeAudioTracks({ engineTracks: media?.audioTracks ?? NO_TRACKS, tagTracks }), [media, tagTracks])
  const subtitleTracks = useMemo(() => describeSubtitleTracks({ subtitles, engineTracks: media?.textTracks ?? NO_TRACKS, tagTracks }), [media, subtitles, tagTracks])
  const audioTrack = selectAudioTrack({ tracks: audioTracks, choice: choices.audio })
  // A subtitle file starts loading beside the engine, unless a built-in track that is not listed yet would replace it.
  const subtitleTrack = !media && choices.subtitle?.isEmbedded
    ? null
    : selectSubtitleTrack({ tracks: subtitleTracks, choice: choices.subtitle, audioLanguage: audioTrack?.language, deviceLanguage })
  const subtitle = subtitleTrack?.subtitle ? { ...subtitleTrack.subtitle, ...settingsByFileId[subtitleTrack.subtitle.file.id] } : null
  if (subtitle && subtitle.file.id !== shownSubtitle?.file.id) setShownSubtitle(subtitleTrack.subtitle)

  const reportFailure = request => request.unwrap().catch(error => dispatch(showErrorToast(error)))

  function chooseTrack (trackType, track) {
    const choice = toTrackChoice(track)
    setChoices(current => ({ ...current, [trackType]: choice }))
    reportFailure(saveTrackChoice({ videoFileId: file.id, trackType, choice }))
  }

  function updateSubtitleSettings (changes) {
    const settings = { delayMs: subtitle.delayMs, encoding: subtitle.encoding, ...changes }
    setSettingsByFileId(current => ({ ...current, [subtitle.file.id]: settings }))
    reportFailure(saveSubtitleSettings({ subtitleFileId: subtitle.file.id, ...settings }))
  }

  const hasVideoTrack = media?.videoSize?.width > 0 || tagTracks.some(track => track.type === 'video')

  return { hasVideoTrack, choices, audioTracks, audioTrack, subtitleTracks, subtitleTrack, subtitle, chooseTrack, updateSubtitleSettings }
}
