// The sheets of a workbook, as a scrolling row of tabs.

import { useEffect, useRef, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Chip } from '#src/components/common/chip.js'
import { BottomBar } from '#src/components/layout/bottom-bar.js'
import { spacing } from '#src/styles/spacing.js'

export function SheetTabs ({ sheetNames, sheetIndex, onSelect }) {
  const scrollRef = useRef(null)
  const [tabOffsets, setTabOffsets] = useState({})
  const selectedOffset = tabOffsets[sheetIndex] ?? 0

  // A search result can select a tab that is out of view.
  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(selectedOffset - 2 * spacing.xxl, 0) })
  }, [selectedOffset])

  return (
    <BottomBar style={styles.bar}>
      <ScrollView ref={scrollRef} horizontal accessibilityRole='tablist' showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tabs}>
        {sheetNames.map((name, index) => (
          <Chip
            key={index}
            label={name}
            accessibilityRole='tab'
            isSelected={index === sheetIndex}
            onLayout={({ nativeEvent: { layout } }) => setTabOffsets(offsets => ({ ...offsets, [index]: layout.x }))}
            onPress={() => onSelect(index)}
          />
        ))}
      </ScrollView>
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  // The tabs start under the sheet's first column, also on a wide screen.
  bar: { width: '100%' },
  tabs: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs }
})
