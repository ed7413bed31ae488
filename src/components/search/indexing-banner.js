// Shown while files are waiting to be indexed, since their contents cannot be found yet.

import { View } from 'react-native'

import { Banner } from '#src/components/common/banner.js'
import { ProgressBar } from '#src/components/common/progress-bar.js'
import { formatCount } from '#src/core/formats/format-values.js'
import { useGetIndexStatusQuery } from '#src/store/search/endpoints.js'

export function IndexingBanner () {
  const { data: status } = useGetIndexStatusQuery()
  if (!status?.pendingCount) return null
  return (
    <View>
      <Banner message={`Indexing ${formatCount(status.pendingCount, 'file')}…`} />
      <ProgressBar progress={status.progress} color='textSecondary' trackColor='surfaceSunken' height={1} />
    </View>
  )
}
