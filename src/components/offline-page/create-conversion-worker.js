// Builds the platform's `conversionWorker` from its file system and WebView: a job queue and the hidden page that serves it.

import { useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'

import { createConversionQueue } from '#src/core/offline-page/conversion-queue.js'
import { OfflinePage } from './offline-page.js'

// A WebView with no area is treated as invisible, and iOS suspends its process.
const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, opacity: 0.01, overflow: 'hidden', pointerEvents: 'none' }
})

export function createConversionWorker ({ fileSystem, WebView }) {
  const queue = createConversionQueue({ fileSystem })

  function Host () {
    const page = useSyncExternalStore(queue.subscribe, queue.getPage)
    if (page === null) return null
    return (
      <View style={styles.host} aria-hidden>
        <OfflinePage key={page.key} WebView={WebView} page={page} />
      </View>
    )
  }

  return { Host, run: queue.run }
}
