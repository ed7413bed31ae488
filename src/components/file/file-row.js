// A file row with its menu, for a list that has no multi-select.

import { formatShortDate } from '#src/core/formats/format-dates.js'
import { useStartOfToday } from '#src/hooks/use-start-of-today.js'

import { describeItem } from './item-details.js'
import { ItemRow } from './item-row.js'
import { useItemActions } from './use-item-actions.js'

export function FileRow ({ file, detail, ...rowProps }) {
  const { showItemMenu } = useItemActions()
  const dateText = formatShortDate(file.createdAt, useStartOfToday())
  return <ItemRow item={file} detail={detail ?? describeItem(file, dateText)} onShowMenu={() => showItemMenu(file)} {...rowProps} />
}
