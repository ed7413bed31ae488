// Joins a video's transport, tracks and subtitles with the device, and returns them as one object for the layouts.

import { useState } from 'react'

import { useSettings } from '#src/hooks/use-settings.js'
import { useVaultActivity } from '#src/hooks/use-vault-activity.js'

import { useCueClock } from './use-cue-clock.js'
import { useSavedPosition } from './use-saved-position.js'
import { useKeepAwake } from './use-screen-controls.js'
import { useSubtitleContent } from './use-subtitle-content.js'
import { useVideoPlayback } from './use-video-playback.js'
import { useVideoTracks } from './use-video-tracks.js'

const HOLD_RATE = 2

export function useVideoPlayer ({ file, setup, preferences }) {
  const [{ subtitleTextScale }] = useSettings()
  const [media, setMedia] = useState(null)
  const [isHolding, setIsHolding] = useState(false)
  const playback = useVideoPlayback({ startPositionMs: setup.startPositionMs, durationMs: file.durationMs ?? 0 })
  const { clock, isPlaying } = playback
  const rate = isHolding ? Math.max(HOLD_RATE, preferences.rate) : preferences.rate

  const tracks = useVideoTracks({ file, media, initialChoices: setup.choices, initialSubtitles: setup.subtitles })
  const content = useSubtitleContent({ subtitle: tracks.subtitle, textScale: subtitleTextScale })
  const delayMs = tracks.subtitle?.delayMs ?? 0
  const cueClock = useCueClock({ clock, cueIndex: content.cueIndex, delayMs, rate: isPlaying ? rate : 0 })

  useSavedPosition({ fileId: file.id, clock, isPlaying })
  useKeepAwake(isPlaying)
  useVaultActivity(isPlaying && file.isVault)

  function handleLoad (loadedMedia) {
    setMedia(loadedMedia)
    if (loadedMedia.durationMs > 0) clock.update({ durationMs: loadedMedia.durationMs })
  }

  return {
    file,
    media,
    rate,
    playback,
    tracks,
    subtitles: { ...content, cueClock, delayMs, textScale: subtitleTextScale },
    setIsHolding,
    handleLoad
  }
}
