// One mount of the media engine, driven by the player's state.

import { StyleSheet } from 'react-native'

import { useLibrary } from '#src/hooks/use-library.js'
import { usePlatform } from '#src/hooks/use-platform.js'
import { useEngineTextTrack } from '#src/hooks/video/use-engine-text-track.js'

export function VideoEngine ({ player, fitMode, onFailure }) {
  const { MediaView } = usePlatform()
  const { paths } = useLibrary()
  const { file, rate, playback, tracks, subtitles } = player
  const { textTrackId, subtitlePath, acceptTextTracks } = useEngineTextTrack({
    embeddedTrackId: tracks.subtitleTrack?.engineId,
    scriptPath: subtitles.scriptPath
  })

  return (
    <MediaView
      isVideo
      path={paths.getFilePath(file)}
      isPaused={!playback.isPlaying}
      rate={rate}
      startPositionMs={playback.startPositionMs}
      seekRequest={playback.seekRequest}
      audioTrackId={tracks.audioTrack?.engineId}
      textTrackId={textTrackId}
      subtitlePath={subtitlePath}
      fitMode={fitMode}
      style={StyleSheet.absoluteFill}
      onLoad={media => player.handleLoad({ ...media, textTracks: acceptTextTracks(media.textTracks) })}
      onProgress={progress => playback.clock.update(progress)}
      onPlayingChange={isPlaying => { if (!isPlaying) playback.pause() }}
      onEnd={playback.handleEnd}
      onError={onFailure}
    />
  )
}
