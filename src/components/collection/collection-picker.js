// A sheet that closes with an existing or a new collection.

import { FlatList } from 'react-native'

import { Banner } from '#src/components/common/banner.js'
import { Divider } from '#src/components/common/divider.js'
import { Sheet } from '#src/components/common/sheet.js'
import { useListCollectionsQuery } from '#src/store/collections/endpoints.js'

import { CollectionRow, NewCollectionRow } from './collection-rows.js'
import { useCollectionActions } from './use-collection-actions.js'

export function CollectionPicker ({ isOpen, onClose, subtitle }) {
  const { data: collections = [], error } = useListCollectionsQuery()
  const { promptNewCollection } = useCollectionActions()

  async function createCollection () {
    const collection = await promptNewCollection()
    if (collection) onClose(collection)
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title='Add to collection' subtitle={subtitle} isScrollable={false}>
      <Divider />
      <NewCollectionRow onPress={createCollection} />
      {error && <Banner tone='error' message={error.userMessage} />}
      <FlatList
        data={collections}
        renderItem={({ item }) => <CollectionRow collection={item} onPress={() => onClose(item)} />}
        alwaysBounceVertical={false}
      />
    </Sheet>
  )
}
