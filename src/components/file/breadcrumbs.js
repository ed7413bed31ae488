// The path of a directory. It scrolls sideways and keeps its last segment in view.

import { Fragment, useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { ROOT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { BROWSE_PATH, getDirectoryPath } from '#src/hooks/route-paths.js'
import { sizes, spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

const MAX_SEGMENT_WIDTH = 180

export const getAncestorPath = directoryId => directoryId === ROOT_DIRECTORY_ID ? BROWSE_PATH : getDirectoryPath(directoryId)

const SegmentText = textProps => <Text variant='meta' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} numberOfLines={1} {...textProps} />

// segments are { id, name }, root first.
export function Breadcrumbs ({ segments, onSelect }) {
  const scrollViewRef = useRef(null)
  const [isStartHidden, setIsStartHidden] = useState(false)
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: false })

  return (
    <>
      <View aria-hidden style={styles.margin}>{isStartHidden && <SegmentText>…</SegmentText>}</View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
        onScroll={event => setIsStartHidden(event.nativeEvent.contentOffset.x > 1)}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {segments.slice(0, -1).map(({ id, name }) => (
          <Fragment key={id}>
            <Touchable label={`Go to ${name}`} onPress={() => onSelect(id)} style={styles.ancestor}>
              <SegmentText style={styles.name}>{name}</SegmentText>
            </Touchable>
            <SegmentText aria-hidden>/</SegmentText>
          </Fragment>
        ))}
        <SegmentText color='text' isBold style={styles.name}>{segments.at(-1)?.name}</SegmentText>
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  margin: { width: spacing.page, alignItems: 'center' },
  scrollView: { flex: 1 },
  content: { minHeight: sizes.touchTarget, alignItems: 'center', gap: 6, paddingRight: spacing.sm },
  ancestor: { alignItems: 'center', justifyContent: 'center' },
  name: { maxWidth: MAX_SEGMENT_WIDTH }
})
