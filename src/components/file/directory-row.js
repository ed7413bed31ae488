// A compact directory row with its item count, for the Browse root and the directory picker.

import { Row } from '#src/components/common/row.js'
import { formatNumber } from '#src/core/formats/format-values.js'

import { getDirectoryIcon } from './directory-icons.js'

export function DirectoryRow ({ directory, ...rowProps }) {
  return <Row icon={getDirectoryIcon(directory.id)} label={directory.name} value={formatNumber(directory.itemCount)} isName {...rowProps} />
}
