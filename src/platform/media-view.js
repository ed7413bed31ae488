// Adapter over react-native-vlc-media-player. Mount it once for each file, and remount it to replay.

import { useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
// The package index also loads a demo interface and an icon font.
import VLCPlayer from 'react-native-vlc-media-player/VLCPlayer'

import { toFileUrl } from './file-url.js'
import { useAudioFocus } from './use-audio-focus.js'
import { BackgroundVlcPlayer } from './vlc/background-vlc-player.js'
import { useLocalMediaCheck } from './vlc/use-local-media-check.js'
import { useVlcSession } from './vlc/use-vlc-session.js'

// iOS parses a URL, and Android calls libVLC's path API.
function toEngineUri (path) {
  return Platform.OS === 'ios' ? toFileUrl(path) : path
}

// The wrapper mutates source, so each render needs a new one; a change of content reloads the file.
// Android drops the last option, and applies options only with initType 2.
function createSource (path, isVideo) {
  const initOptions = ['--no-sub-autodetect-file', '--audio-time-stretch', ...isVideo ? [] : ['--no-video'], '--no-osd']
  return { uri: toEngineUri(path), initType: 2, initOptions }
}

// libVLC always letterboxes, so "fill" makes the view larger than its clipping parent.
function getCoverSize (layout, videoSize) {
  const scale = Math.max(layout.width / videoSize.width, layout.height / videoSize.height)
  return { width: videoSize.width * scale, height: videoSize.height * scale }
}

// Removing a native prop applies its default: track 0, or a null subtitleUri that throws on Android.
function useLastDefinedValue (value) {
  const [lastValue, setLastValue] = useState(value ?? undefined)
  const currentValue = value ?? lastValue
  if (currentValue !== lastValue) setLastValue(currentValue)
  return currentValue
}

function EngineView (props) {
  const { path, isVideo, rate = 1, fitMode, playsInBackground, style } = props
  const { isLoaded, videoSize, vlcProps } = useVlcSession(props)
  const [layout, setLayout] = useState(null)
  const audioTrack = useLastDefinedValue(props.audioTrackId)
  const subtitlePath = useLastDefinedValue(props.subtitlePath)
  // Background audio gets its focus from the media session.
  useAudioFocus(!playsInBackground && !props.isPaused, () => props.onPlayingChange?.(false))

  // Before the first load there is no native player, and these props would be dropped.
  const loadedProps = isLoaded && {
    rate,
    audioTrack,
    textTrack: props.textTrackId ?? -1,
    subtitleUri: subtitlePath && toEngineUri(subtitlePath)
  }

  if (playsInBackground && Platform.OS === 'android') return <BackgroundVlcPlayer path={path} {...vlcProps} rate={isLoaded ? rate : 1} />

  const isFilling = fitMode === 'fill' && layout && videoSize?.width > 0 && videoSize.height > 0
  return (
    <View style={[styles.frame, style]} onLayout={event => setLayout(event.nativeEvent.layout)} testID='media-view'>
      <VLCPlayer
        source={createSource(path, isVideo)}
        style={isFilling ? getCoverSize(layout, videoSize) : StyleSheet.absoluteFill}
        {...vlcProps}
        {...loadedProps}
      />
    </View>
  )
}

export function MediaView (props) {
  const isLocalMedia = useLocalMediaCheck(props.path, props.onError)
  return isLocalMedia ? <EngineView {...props} /> : null
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' }
})
