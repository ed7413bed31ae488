// The path of a directory. It scrolls sideways and keeps its last segment in view.

import { Fragment, useRef } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { ROOT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { BROWSE_PATH, getDirectoryPath } from '#src/hooks/route-paths.js'
import { sizes, spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

const MAX_SEGMENT_WIDTH = 180

export const getAncestorPath = directoryId => directoryId === ROOT_DIRECTORY_ID ? BROWSE_PATH : getDirectoryPath(directoryId)

// segments are { id, name }, root first.
export function Breadcrumbs ({ segments, onSelect }) {
  const scrollViewRef = useRef(null)
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current.scrollToEnd({ animated: false })}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {segments.slice(0, -1).map(({ id, name }) => (
        <Fragment key={id}>
          <Touchable label={`Go to ${name}`} onPress={() => onSelect(id)} style={styles.ancestor}>
            <Text variant='meta' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} numberOfLines={1}>{name}</Text>
          </Touchable>
          <Text variant='meta' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} aria-hidden>/</Text>
        </Fragment>
      ))}
      <Text variant='meta' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} color='text' isBold numberOfLines={1} style={styles.current}>{segments.at(-1)?.name}</Text>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flex: 1, marginLeft: spacing.page },
  content: { minHeight: sizes.touchTarget, alignItems: 'center', gap: 6, paddingRight: spacing.sm },
  ancestor: { maxWidth: MAX_SEGMENT_WIDTH, alignItems: 'center', justifyContent: 'center' },
  current: { maxWidth: MAX_SEGMENT_WIDTH }
})
