// memo() for a row or tile. It compares `item` by its fields, because a refetch returns new records for unchanged items.

import { memo } from 'react'
import { shallowEqual } from 'react-redux'

function arePropsEqual ({ item: previousItem, ...previousProps }, { item, ...props }) {
  return shallowEqual(previousItem, item) && shallowEqual(previousProps, props)
}

export const memoizeItemComponent = Component => memo(Component, arePropsEqual)
