// Shows its children once a listing has items, and otherwise the loading, error or empty state.

import { StyleSheet, View } from 'react-native'

import { ErrorState } from '#src/components/common/error-state.js'
import { SkeletonRows } from '#src/components/common/skeleton-rows.js'

// query is the result of useListing.
export function ListingState ({ query, skeleton = <SkeletonRows />, emptyState, children }) {
  function renderState () {
    if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />
    if (query.isLoading) return skeleton
    return query.items.length === 0 ? emptyState : children
  }

  return <View style={styles.container}>{renderState()}</View>
}

const styles = StyleSheet.create({
  container: { flex: 1 }
})
