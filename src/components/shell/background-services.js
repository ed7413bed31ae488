// What runs for as long as the library is open, whichever page is showing.

import { useContext, useEffect } from 'react'

import { AudioEngine } from '#src/components/audio/audio-engine.js'
import { OverlayContext } from '#src/components/overlay/overlay-provider.js'
import { useIndexer } from '#src/hooks/use-indexer.js'
import { useLibrary } from '#src/hooks/use-library.js'
import { useLibraryLifecycle } from '#src/hooks/use-library-lifecycle.js'

export function BackgroundServices () {
  const { events } = useLibrary()
  const { dismissAll } = useContext(OverlayContext)
  useLibraryLifecycle()
  useIndexer()
  // Any overlay may show the name of a vault item.
  useEffect(() => events.on('vaultLocked', dismissAll), [events, dismissAll])

  return <AudioEngine />
}
