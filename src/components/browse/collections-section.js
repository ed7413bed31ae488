// The Collections section of the Browse root. It mounts its rows in pages, because the root is not virtualized.

import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { useNavigate } from 'react-router-native'

import { CollectionRow, NewCollectionRow } from '#src/components/collection/collection-rows.js'
import { useCollectionActions } from '#src/components/collection/use-collection-actions.js'
import { Banner } from '#src/components/common/banner.js'
import { FramedSection } from '#src/components/common/framed-section.js'
import { Row } from '#src/components/common/row.js'
import { formatNumber } from '#src/core/formats/format-values.js'
import { getCollectionPath } from '#src/hooks/route-paths.js'
import { useListCollectionsQuery } from '#src/store/collections/endpoints.js'

const PAGE_SIZE = 40

export function CollectionsSection ({ isDisabled }) {
  const navigate = useNavigate()
  const { data: collections = [], error } = useListCollectionsQuery()
  const { promptNewCollection, showCollectionMenu } = useCollectionActions()
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)

  return (
    <FramedSection title='Collections'>
      {error && <Banner tone='error' message={error.userMessage} />}
      {collections.slice(0, visibleCount).map(collection => (
        <CollectionRow
          key={collection.id}
          collection={collection}
          isDisabled={isDisabled}
          onPress={() => navigate(getCollectionPath(collection.id))}
          onLongPress={() => showCollectionMenu(collection)}
        />
      ))}
      {collections.length > visibleCount && (
        <Row
          icon={ChevronDown}
          label='Show more'
          value={formatNumber(collections.length - visibleCount)}
          isDisabled={isDisabled}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <NewCollectionRow isDisabled={isDisabled} onPress={promptNewCollection} />
    </FramedSection>
  )
}
