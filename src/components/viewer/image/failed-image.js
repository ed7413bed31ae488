// The Unsupported card as a page of the gallery, so that a damaged image does not end the swiping.

import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'

import { UnsupportedCard } from '../unsupported-card.js'

const PAN_THRESHOLD = [-12, 12]

// onShow lets the gallery bring back its header, which no tap on this page toggles.
export function FailedImage ({ file, error, pager, isCurrent, insets, onShow }) {
  const { dragOffset, dragTo, endDrag } = pager
  const pan = usePanGesture({
    activeOffsetX: PAN_THRESHOLD,
    failOffsetY: PAN_THRESHOLD,
    onUpdate: event => dragTo(dragOffset.get() + event.changeX),
    onDeactivate: event => endDrag(event.velocityX)
  })

  useEffect(() => {
    if (isCurrent) onShow()
  }, [isCurrent, onShow])

  return (
    <GestureDetector gesture={pan} touchAction='pan-y'>
      <View collapsable={false} style={[styles.frame, insets]}>
        <UnsupportedCard file={file} hasFailed error={error} />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 }
})
