// Whether a file may be handed to the native player. On Android, the missing INTERNET permission is the guard.

import { useEffect, useEffectEvent, useState } from 'react'
import { Platform } from 'react-native'

import { assertLocalMedia } from './assert-local-media.js'

export function useLocalMediaCheck (path, onError) {
  const [checkedPath, setCheckedPath] = useState(null)
  const reportError = useEffectEvent(error => onError?.(error))
  const needsCheck = Platform.OS === 'ios'

  useEffect(() => {
    if (!needsCheck) return
    let isCurrent = true
    assertLocalMedia(path).then(() => isCurrent && setCheckedPath(path), error => isCurrent && reportError(error))
    return () => { isCurrent = false }
  }, [path, needsCheck])

  return !needsCheck || checkedPath === path
}
