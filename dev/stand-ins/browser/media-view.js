// Stand-in for MediaView: a <video> element, fed by ffmpeg.wasm for what Chromium cannot play.

import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { View } from 'react-native'

import { EngineSubtitle } from './media/engine-subtitle.js'
import { createEngine } from './media/engine.js'

export function createMediaView ({ fileSystem }) {
  return function MediaView (props) {
    const { isVideo, fitMode, style } = props
    const elementRef = useRef(null)
    const engineRef = useRef(null)
    const [textTrack, setTextTrack] = useState()
    const getProps = useEffectEvent(() => props)

    useEffect(() => {
      const engine = createEngine({ element: elementRef.current, fileSystem, getProps: () => getProps(), onTextTrackChange: setTextTrack })
      engineRef.current = engine
      return engine.release
    }, [])

    useEffect(() => engineRef.current.applyProps())

    const objectFit = fitMode === 'fill' ? 'cover' : 'contain'
    return (
      <View style={[style, { pointerEvents: 'none' }]}>
        <video
          ref={elementRef}
          data-testid={isVideo ? 'media-view' : 'audio-view'}
          hidden={!isVideo}
          playsInline
          style={{ position: 'absolute', width: '100%', height: '100%', objectFit }}
        />
        {textTrack && <EngineSubtitle key={textTrack.id} elementRef={elementRef} track={textTrack} />}
      </View>
    )
  }
}
