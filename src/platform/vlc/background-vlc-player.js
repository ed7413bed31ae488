// Android's audio player: the wrapper's props and events over the view-less module that patches/ adds.
// While the activity is paused React still renders and runs effects, but Fabric mounts and updates no view.

import { useEffect, useEffectEvent } from 'react'
import { DeviceEventEmitter, NativeModules } from 'react-native'

const HANDLER_NAMES = { Playing: 'onPlaying', Paused: 'onPaused', TimeChanged: 'onProgress', Ended: 'onEnd', Error: 'onError' }

let lastPlayerId = 0

export function BackgroundVlcPlayer ({ path, paused, rate, seek, ...handlers }) {
  const handleEvent = useEffectEvent(event => handlers[HANDLER_NAMES[event.type]](event))

  useEffect(() => {
    // Events of the previous file can still be in flight.
    const playerId = ++lastPlayerId
    const subscription = DeviceEventEmitter.addListener('VLCAudioPlayerEvent', event => {
      if (event.playerId === playerId) handleEvent(event)
    })
    NativeModules.VLCAudioPlayer.open(playerId, path)
    return () => {
      subscription.remove()
      NativeModules.VLCAudioPlayer.release()
    }
  }, [path])

  useEffect(() => { NativeModules.VLCAudioPlayer.setPaused(paused) }, [paused])
  useEffect(() => { NativeModules.VLCAudioPlayer.setRate(rate) }, [rate])
  useEffect(() => { if (seek >= 0) NativeModules.VLCAudioPlayer.seek(seek) }, [seek])

  return null
}
