// The conventional backdrop of a transparent image.

import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg'

import { checkerboard } from '#src/styles/checkerboard.js'

const { lightColor, darkColor, squareSize } = checkerboard
const DARK_SQUARES = `M0 0h${squareSize}v${2 * squareSize}h${squareSize}v${-squareSize}H0z`

export function Checkerboard () {
  const patternId = useId()
  return (
    <View style={styles.backdrop}>
      <Svg width='100%' height='100%'>
        <Defs>
          <Pattern id={patternId} width={2 * squareSize} height={2 * squareSize} patternUnits='userSpaceOnUse'>
            <Path d={DARK_SQUARES} fill={darkColor} />
          </Pattern>
        </Defs>
        <Rect width='100%' height='100%' fill={`url(#${patternId})`} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  // The inset keeps rounding from leaving a light line around an opaque image.
  backdrop: { position: 'absolute', top: 0.5, right: 0.5, bottom: 0.5, left: 0.5, backgroundColor: lightColor }
})
