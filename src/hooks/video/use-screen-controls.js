// Applies the player's needs to the device while it is on screen, and restores the device afterwards.

import { useEffect } from 'react'

import { usePlatform } from '#src/hooks/use-platform.js'

export function useKeepAwake (isPlaying) {
  const { screenControls } = usePlatform()

  useEffect(() => {
    if (!isPlaying) return
    screenControls.setKeepAwake(true)
    return () => { screenControls.setKeepAwake(false) }
  }, [isPlaying, screenControls])
}

// `orientation` is null to follow the system. The brightness is changed by a gesture and only restored here.
export function useScreenOverrides ({ orientation, isFullScreen }) {
  const { screenControls } = usePlatform()

  useEffect(() => {
    if (!orientation) return
    screenControls.setOrientation(orientation)
    return () => { screenControls.setOrientation(null) }
  }, [orientation, screenControls])

  useEffect(() => {
    if (!isFullScreen) return
    screenControls.setImmersive(true)
    return () => { screenControls.setImmersive(false) }
  }, [isFullScreen, screenControls])

  useEffect(() => () => { screenControls.setBrightness(null) }, [screenControls])
}
