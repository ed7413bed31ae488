// Rebuilding the search index and clearing the thumbnail cache.

import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { FramedSection } from '#src/components/common/framed-section.js'
import { ProgressBar } from '#src/components/common/progress-bar.js'
import { Row } from '#src/components/common/row.js'
import { formatCount, formatNumber, formatSize } from '#src/core/formats/format-values.js'
import { useRebuildSearchIndex } from '#src/hooks/use-rebuild-search-index.js'
import { useThumbnailCache } from '#src/hooks/use-thumbnail-cache.js'
import { showErrorToast, showToast } from '#src/store/toasts.js'

export function MaintenanceSettings () {
  return (
    <FramedSection title='Maintenance'>
      <SearchIndexRow />
      <ThumbnailCacheRow />
    </FramedSection>
  )
}

function SearchIndexRow () {
  const { rebuildSearchIndex, isIndexing, progress, pendingCount, fileCount } = useRebuildSearchIndex()
  return (
    <View>
      <Row
        label='Rebuild search index'
        value={isIndexing ? `${formatNumber(pendingCount)} left` : formatCount(fileCount, 'file')}
        onPress={rebuildSearchIndex}
      />
      {isIndexing && <ProgressBar label='Indexing' progress={progress} height={2} style={styles.progress} />}
    </View>
  )
}

function ThumbnailCacheRow () {
  const dispatch = useDispatch()
  const { sizeBytes, clearCache } = useThumbnailCache()

  function handlePress () {
    clearCache().then(() => dispatch(showToast({ message: 'Thumbnail cache cleared.' })), error => dispatch(showErrorToast(error)))
  }

  return <Row label='Clear thumbnail cache' value={sizeBytes === undefined ? null : formatSize(sizeBytes)} onPress={handlePress} />
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 }
})
