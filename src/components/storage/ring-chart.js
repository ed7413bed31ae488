// Space by type group as a ring around the total. Tapping a slice selects its type group.

import { StyleSheet, View } from 'react-native'
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler'
import Svg, { Circle } from 'react-native-svg'

import { Text } from '#src/components/common/text.js'
import { formatSize } from '#src/core/formats/format-values.js'
import { findSliceAt, layOutSlices } from '#src/core/storage/ring-slices.js'
import { useTheme } from '#src/styles/theme.js'

export const RING_SIZE = 160
const STROKE_WIDTH = 20
const SLICE_GAP = 3

export function RingChart ({ typeTotals, sizeBytes, size, onSelect }) {
  const { colors } = useTheme()
  const slices = layOutSlices(typeTotals)
  const center = size / 2
  const radius = center - STROKE_WIDTH / 2
  const circumference = 2 * Math.PI * radius
  const gap = slices.length > 1 ? SLICE_GAP : 0
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH }
  const [amount, unit] = formatSize(sizeBytes).split(' ')

  const tapGesture = useTapGesture({
    runOnJS: true,
    enabled: slices.length > 0,
    maxDistance: 10,
    onActivate: event => {
      const point = { x: event.x - center, y: event.y - center }
      if (Math.hypot(point.x, point.y) > radius - STROKE_WIDTH) onSelect(findSliceAt(slices, point).typeGroup)
    }
  })

  // The legend offers the same choices to screen readers.
  return (
    <GestureDetector gesture={tapGesture} touchAction='pan-y'>
      <View accessible accessibilityRole='image' accessibilityLabel={`${amount} ${unit} used`} style={{ width: size, height: size }}>
        <View style={styles.ring}>
          <Svg width={size} height={size}>
            {slices.length === 0 && <Circle {...circleProps} stroke={colors.divider} />}
            {slices.map(({ typeGroup, startTurn, endTurn }) => (
              <Circle
                key={typeGroup}
                {...circleProps}
                stroke={colors.typeGroups[typeGroup]}
                strokeDasharray={[(endTurn - startTurn) * circumference - gap, circumference]}
                strokeDashoffset={-(startTurn * circumference + gap / 2)}
              />
            ))}
          </Svg>
        </View>
        <View style={styles.total}>
          <Text variant='display' allowFontScaling={false}>{amount}</Text>
          <Text variant='label' maxFontSizeMultiplier={1.3}>{`${unit} used`}</Text>
        </View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  // A circle's stroke starts at three o'clock.
  ring: { transform: [{ rotate: '-90deg' }] },
  total: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' }
})
