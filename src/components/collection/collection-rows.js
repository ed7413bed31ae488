// The rows that the Browse root and the collection picker share.

import Layers from 'lucide-react-native/icons/layers'
import Plus from 'lucide-react-native/icons/plus'

import { Row } from '#src/components/common/row.js'
import { formatNumber } from '#src/core/formats/format-values.js'

export function CollectionRow ({ collection, ...rowProps }) {
  return <Row icon={Layers} label={collection.name} value={formatNumber(collection.fileCount)} isName {...rowProps} />
}

export function NewCollectionRow (rowProps) {
  return <Row icon={Plus} label='New collection' color='accent' {...rowProps} />
}
