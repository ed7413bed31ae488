// Shows a page's own header, or the selection header and bar during multi-select.

import { useState } from 'react'
import { View } from 'react-native'

import { sizes } from '#src/styles/spacing.js'

import { SelectionBar } from './selection-bar.js'
import { SelectionHeader } from './selection-header.js'

export function SelectionControls ({ selection, header, extraOptions }) {
  // Both headers have one height, so that the list does not move under the finger that is pressing it.
  const [headerHeight, setHeaderHeight] = useState(0)
  if (!selection.isSelecting) return <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
  return (
    <>
      <SelectionHeader selection={selection} minHeight={Math.max(headerHeight, sizes.header)} />
      <SelectionBar selection={selection} extraOptions={extraOptions} />
    </>
  )
}
