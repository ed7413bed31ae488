// Darkens the top and bottom of the picture, so that the controls keep their contrast on any frame.

import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { useTheme } from '#src/styles/theme.js'

const STOPS = [[0, 0.85], [0.15, 0.65], [0.35, 0.1], [0.55, 0.1], [0.75, 0.65], [1, 0.9]]

export function EdgeShade () {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.shade}>
      <Svg width='100%' height='100%' viewBox='0 0 1 1' preserveAspectRatio='none'>
        <Defs>
          <LinearGradient id='edge-shade' x1='0' y1='0' x2='0' y2='1'>
            {STOPS.map(([offset, opacity]) => <Stop key={offset} offset={offset} stopColor={colors.surface} stopOpacity={opacity} />)}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill='url(#edge-shade)' />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  shade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' }
})
