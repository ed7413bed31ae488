// Connects the open library to the rest of the phone: files that other apps share, and the Files app.

import { useEffect, useEffectEvent } from 'react'
import { useDispatch } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { processPendingImports } from '#src/core/library/pending-imports.js'
import { showErrorToast } from '#src/store/toasts.js'

import { getViewerPath } from './route-paths.js'
import { useLibrary } from './use-library.js'

const PROVIDER_SIGNAL_DELAY_MS = 500

function usePendingImports () {
  const library = useLibrary()
  const dispatch = useDispatch()
  const navigate = useNavigate()

  const importPendingFiles = useEffectEvent(async () => {
    try {
      const { openFileId } = await processPendingImports(library)
      if (openFileId) navigate(getViewerPath(openFileId))
    } catch (error) {
      dispatch(showErrorToast(error))
    }
  })

  useEffect(() => {
    const { appState, incomingFiles } = library.platform
    const subscriptions = [
      incomingFiles.subscribe(() => importPendingFiles()),
      appState.subscribe(state => state === 'active' && importPendingFiles())
    ]
    importPendingFiles()
    return () => subscriptions.forEach(unsubscribe => unsubscribe())
  }, [library])
}

function useFileProviderSignal () {
  const { events, platform: { fileProvider } } = useLibrary()

  useEffect(() => {
    let timer
    const subscriptions = [
      events.on('itemsChanged', () => {
        clearTimeout(timer)
        timer = setTimeout(fileProvider.signalChange, PROVIDER_SIGNAL_DELAY_MS)
      }),
      events.on('filesMovedToVault', () => fileProvider.signalChange())
    ]
    fileProvider.signalChange()
    return () => subscriptions.forEach(unsubscribe => unsubscribe())
  }, [events, fileProvider])
}

export function useLibraryLifecycle () {
  usePendingImports()
  useFileProviderSignal()
}
