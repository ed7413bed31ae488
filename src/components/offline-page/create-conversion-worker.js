// Builds the platform's `conversionWorker` from its file system and WebView: job queues and the hidden pages that serve them.

import { useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'

import { createConversionQueue } from '#src/core/offline-page/conversion-queue.js'
import { OfflinePage } from './offline-page.js'

// A WebView with no area is treated as invisible, and iOS suspends its process.
const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, opacity: 0.01, overflow: 'hidden', pointerEvents: 'none' }
})

function QueuePage ({ queue, WebView }) {
  const page = useSyncExternalStore(queue.subscribe, queue.getPage)
  if (page === null) return null
  return (
    <View style={styles.host} aria-hidden>
      <OfflinePage key={page.key} WebView={WebView} page={page} />
    </View>
  )
}

export function createConversionWorker ({ fileSystem, WebView }) {
  const interactiveQueue = createConversionQueue({ fileSystem })
  // Indexing one document can take a minute, which a film's subtitles must not wait for.
  const indexingQueue = createConversionQueue({ fileSystem })

  function Host () {
    return (
      <>
        <QueuePage queue={interactiveQueue} WebView={WebView} />
        <QueuePage queue={indexingQueue} WebView={WebView} />
      </>
    )
  }

  function run (operationName, ...args) {
    return (operationName === 'buildIndexChunks' ? indexingQueue : interactiveQueue).run(operationName, ...args)
  }

  return { Host, run }
}
