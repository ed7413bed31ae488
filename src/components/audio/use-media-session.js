// Publishes the current track to the lock screen and runs the commands that come back. A vault file is never published.

import { useEffect, useSyncExternalStore } from 'react'
import { useDispatch } from 'react-redux'

import { getTrackTitle } from '#src/core/player/describe-audio.js'
import { usePlatform } from '#src/hooks/use-platform.js'
import { audioClock } from '#src/store/audio/clock.js'
import { hasNextTrack, pauseAudio } from '#src/store/audio/slice.js'
import { closeAudio, resumeAudio, seekAudio, skipToNext, skipToPrevious } from '#src/store/audio/thunks.js'

const COMMAND_ACTIONS = {
  play: () => resumeAudio(),
  pause: () => pauseAudio(),
  next: () => skipToNext(),
  previous: () => skipToPrevious(),
  seek: ({ positionMs }) => seekAudio(positionMs),
  stop: () => closeAudio()
}

export function useMediaSession ({ file, tags, coverArtPath, queue, repeatMode, status, isPaused, rate, seekRequest, startCount, startPositionMs }) {
  const dispatch = useDispatch()
  const { mediaSession } = usePlatform()
  // Not usePlaybackClock, which does not update in the background.
  const durationMs = useSyncExternalStore(audioClock.subscribe, () => audioClock.getSnapshot().durationMs)
  const isPublished = file !== null && !file.isVault && status !== 'failed'
  const title = isPublished && getTrackTitle(file, tags)
  const hasNext = hasNextTrack({ queue, repeatMode })
  const artist = tags?.artist ?? null

  useEffect(() => {
    if (!isPublished) return
    const unsubscribe = mediaSession.subscribe(command => dispatch(COMMAND_ACTIONS[command.type](command)))
    return () => {
      unsubscribe()
      mediaSession.clear()
    }
  }, [dispatch, isPublished, mediaSession])

  // The system advances the position by itself, so it needs an update only where the position jumps.
  useEffect(() => {
    if (!isPublished) return
    const { positionMs } = audioClock.getSnapshot()
    mediaSession.update({ title, artist, artworkPath: coverArtPath, durationMs, positionMs, rate, isPlaying: !isPaused, hasPrevious: true, hasNext })
  }, [mediaSession, isPublished, title, artist, coverArtPath, durationMs, rate, isPaused, hasNext, status, seekRequest, startCount, startPositionMs])
}
