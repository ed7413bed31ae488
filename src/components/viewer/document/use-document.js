// Runs a document controller for one file, and keeps its page in the app's theme and text size.

import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react'
import { useWindowDimensions } from 'react-native'

import { createDocumentController } from '#src/core/offline-page/document-controller.js'
import { useLibrary } from '#src/hooks/use-library.js'
import { useTheme } from '#src/styles/theme.js'

import { useOpenLink } from './use-open-link.js'

export function useDocument ({ file, position, term, onFailure }) {
  const { fileSystem, paths, getTime } = useLibrary()
  const { colors, isDark } = useTheme()
  const { fontScale } = useWindowDimensions()
  const { format, extension } = file
  const [controller] = useState(() => createDocumentController({ fileSystem, getTime, path: paths.getFilePath(file), format, extension, position, term }))
  const state = useSyncExternalStore(controller.subscribe, controller.getState)
  const openLink = useEffectEvent(useOpenLink())

  useEffect(() => controller.setAppearance({ colors, isDark, fontScale }), [controller, colors, isDark, fontScale])
  useEffect(() => controller.start({ onLink: url => openLink(url) }), [controller])
  useEffect(() => {
    if (state.error) onFailure(state.error)
  }, [state.error, onFailure])

  return [state, controller]
}
