// The video viewer. It stays mounted from one episode to the next, and holds what they share.

import { useEffect, useEffectEvent, useState } from 'react'
import { StatusBar, useWindowDimensions } from 'react-native'
import { useNavigate } from 'react-router-native'

import { PlayerScope } from '#src/components/common/player-scope.js'
import { Page } from '#src/components/layout/page.js'
import { getViewerPath } from '#src/hooks/route-paths.js'
import { useScreenOverrides } from '#src/hooks/video/use-screen-controls.js'
import { useVideoSetup } from '#src/hooks/video/use-video-setup.js'

import { VideoPlayer } from './video-player.js'

const DEFAULT_PREFERENCES = { rate: 1, fitMode: 'fit', isFullScreenRequested: false, isLocked: false, orientation: null }

function VideoLoader ({ position, previousChoices, ...playerProps }) {
  const { setup, error } = useVideoSetup({ file: playerProps.file, position, previousChoices })

  const reportFailure = useEffectEvent(playerProps.onFailure)
  useEffect(() => {
    if (error) reportFailure(error)
  }, [error])

  // The setup is a few indexed queries, so a skeleton would only flash. The player shows the engine's loading state.
  return setup ? <VideoPlayer setup={setup} {...playerProps} /> : <Page />
}

export function VideoViewer ({ file, listing, position, onFailure }) {
  const navigate = useNavigate()
  const [preferences, setPreferences] = useState(DEFAULT_PREFERENCES)
  const [previousChoices, setPreviousChoices] = useState(null)
  const { width, height } = useWindowDimensions()
  const isFullScreen = width > height || preferences.isFullScreenRequested || preferences.isLocked
  useScreenOverrides({ orientation: preferences.orientation, isFullScreen })

  function openVideo (fileId, choices) {
    setPreviousChoices(choices)
    navigate(getViewerPath(fileId, { listing }), { replace: true })
  }

  // A rename or move keeps the stored path, and with it the player. Crossing the vault boundary changes it.
  return (
    <PlayerScope>
      {isFullScreen && <StatusBar hidden animated />}
      <VideoLoader
        key={file.relativePath}
        file={file}
        listing={listing}
        position={position}
        previousChoices={previousChoices}
        preferences={preferences}
        isFullScreen={isFullScreen}
        onPreferencesChange={changes => setPreferences(current => ({ ...current, ...changes }))}
        onOpenVideo={openVideo}
        onFailure={onFailure}
      />
    </PlayerScope>
  )
}
