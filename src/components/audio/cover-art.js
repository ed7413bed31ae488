// A track's cover, or a drawn record where the file has none.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import { usePlatform } from '#src/hooks/use-platform.js'
import { useTheme } from '#src/styles/theme.js'

const GROOVE_RADII = [35, 31.5, 28, 24.5, 21]
const MIN_SIZE_WITH_GROOVES = 96

function RecordDrawing ({ size }) {
  const { colors } = useTheme()
  const lineWidth = 100 / size
  return (
    <Svg width={size} height={size} viewBox='0 0 100 100' testID='no-cover-art'>
      <Circle cx={50} cy={50} r={39} fill={colors.surface} stroke={colors.border} strokeWidth={lineWidth} />
      {size >= MIN_SIZE_WITH_GROOVES && GROOVE_RADII.map(radius => (
        <Circle key={radius} cx={50} cy={50} r={radius} fill='none' stroke={colors.divider} strokeWidth={lineWidth} />
      ))}
      <Path d='M22 50A28 28 0 0 1 50 22M78 50A28 28 0 0 1 50 78' fill='none' stroke={colors.textTertiary} strokeWidth={lineWidth} />
      <Circle cx={50} cy={50} r={13} fill={colors.accent} />
      <Circle cx={50} cy={50} r={2} fill={colors.surface} />
    </Svg>
  )
}

// While isLoading the square stays blank, so that the drawing does not flash between two covers.
export function CoverArt ({ path, isVault, isLoading, size }) {
  const { colors } = useTheme()
  const { ImageView } = usePlatform()
  const [failedPath, setFailedPath] = useState(null)
  return (
    <View aria-hidden testID='cover-art' style={{ width: size, height: size, backgroundColor: colors.surfaceSunken }}>
      {path && path !== failedPath
        ? <ImageView path={path} isVault={isVault} fitMode='fill' style={StyleSheet.absoluteFill} onError={() => setFailedPath(path)} />
        : !isLoading && <RecordDrawing size={size} />}
    </View>
  )
}
