// Hosts the media engine above the routes, so that audio continues on every screen.

import { useEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useLibrary } from '#src/hooks/use-library.js'
import { usePlatform } from '#src/hooks/use-platform.js'
import { useVaultActivity } from '#src/hooks/use-vault-activity.js'
import { audioClock } from '#src/store/audio/clock.js'
import { handleTrackEnd, handleTrackError } from '#src/store/audio/queue-thunks.js'
import { isEngineMounted, pauseAudio, selectAudio } from '#src/store/audio/slice.js'
import { checkSleepTimer, closeAudio } from '#src/store/audio/thunks.js'
import { handleTrackLoad, saveAudioPosition } from '#src/store/audio/track-thunks.js'

import { useAudioInterruptions } from './use-audio-interruptions.js'
import { useMediaSession } from './use-media-session.js'

const POSITION_SAVE_INTERVAL_MS = 5000

export function AudioEngine () {
  const dispatch = useDispatch()
  const audio = useSelector(selectAudio)
  useMediaSession(audio)
  useAudioInterruptions(audio)
  useVaultActivity(Boolean(audio.file?.isVault) && !audio.isPaused)

  // The store outlives an Android activity, and the next activity would start the track again by itself.
  useEffect(() => () => { dispatch(closeAudio()) }, [dispatch])

  return isEngineMounted(audio) ? <TrackPlayer key={audio.startCount} {...audio} /> : null
}

function TrackPlayer ({ file, isPaused, rate, startPositionMs, seekRequest }) {
  const dispatch = useDispatch()
  const { MediaView } = usePlatform()
  const { paths } = useLibrary()
  const savedPositionMsRef = useRef(startPositionMs)

  useEffect(() => {
    if (isPaused) dispatch(saveAudioPosition())
  }, [dispatch, isPaused])

  // A timer can be late while the screen is locked; progress events keep arriving.
  function handleProgress (progress) {
    audioClock.update(progress)
    dispatch(checkSleepTimer())
    if (Math.abs(progress.positionMs - savedPositionMsRef.current) < POSITION_SAVE_INTERVAL_MS) return
    savedPositionMsRef.current = progress.positionMs
    dispatch(saveAudioPosition({ refreshesRows: false }))
  }

  return (
    <MediaView
      path={paths.getFilePath(file)}
      isVideo={false}
      isPaused={isPaused}
      rate={rate}
      startPositionMs={startPositionMs}
      seekRequest={seekRequest}
      playsInBackground={!file.isVault}
      onLoad={load => dispatch(handleTrackLoad(load))}
      onProgress={handleProgress}
      onPlayingChange={isPlaying => isPlaying || dispatch(pauseAudio())}
      onEnd={() => dispatch(handleTrackEnd())}
      onError={() => dispatch(handleTrackError())}
      style={styles.engine}
    />
  )
}

const styles = StyleSheet.create({
  // Android's view creates its player only once it has a surface, which needs a size.
  engine: { position: 'absolute', width: 1, height: 1 }
})
