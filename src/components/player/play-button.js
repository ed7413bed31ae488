// The round play, pause and replay button.

import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { ActivityIndicator } from 'react-native'

import { Icon } from '#src/components/common/icon.js'
import { Touchable } from '#src/components/common/touchable.js'
import { createStyles } from '#src/styles/create-styles.js'
import { applyOpacity } from '#src/styles/palette.js'
import { sizes } from '#src/styles/spacing.js'
import { useColor } from '#src/styles/theme.js'

export function getPlayAction ({ isPlaying, isEnded }) {
  if (isEnded) return { label: 'Replay', icon: RotateCcw, isFilled: false }
  return isPlaying ? { label: 'Pause', icon: Pause, isFilled: true } : { label: 'Play', icon: Play, isFilled: true }
}

export function PlayButton ({ isPlaying, isLoading = false, isEnded = false, size = 56, onPress }) {
  const styles = useStyles()
  const accentColor = useColor('accent')
  const { label, icon, isFilled } = getPlayAction({ isPlaying, isEnded })
  return (
    <Touchable label={label} aria-busy={isLoading} onPress={onPress} style={[styles.button, { width: size, height: size, borderRadius: size / 2 }]}>
      {isLoading
        ? <ActivityIndicator color={accentColor} aria-hidden />
        : <Icon icon={icon} size={Math.round(size * 0.38)} color='accent' isFilled={isFilled} />}
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.line,
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.surface, 0.85),
    boxShadow: `0 0 14px ${applyOpacity(colors.accent, 0.22)}`
  }
}))
