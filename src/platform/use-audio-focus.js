// Audio focus for playback that has no media session: it silences other apps, and reports calls and unplugged headphones.

import { useEffect, useEffectEvent } from 'react'
import { NativeEventEmitter, NativeModules } from 'react-native'

export function useAudioFocus (isPlaying, onInterruption) {
  const reportInterruption = useEffectEvent(onInterruption)

  useEffect(() => {
    if (!isPlaying) return
    const { SheafMediaSession } = NativeModules
    const subscription = new NativeEventEmitter(SheafMediaSession).addListener('SheafAudioInterruption', () => reportInterruption())
    SheafMediaSession.setForegroundPlaying(true)
    return () => {
      subscription.remove()
      SheafMediaSession.setForegroundPlaying(false)
    }
  }, [isPlaying])
}
