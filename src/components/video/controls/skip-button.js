// Skips ten seconds back or forward.

import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import RotateCw from 'lucide-react-native/icons/rotate-cw'

import { Icon } from '#src/components/common/icon.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { SKIP_MS } from '#src/hooks/video/use-video-playback.js'
import { createStyles } from '#src/styles/create-styles.js'

const SKIP_SECONDS = SKIP_MS / 1000

export function SkipButton ({ isForward = false, isOverPicture = false, onSkip }) {
  const styles = useStyles()
  return (
    <Touchable
      label={`${isForward ? 'Forward' : 'Rewind'} ${SKIP_SECONDS} seconds`}
      onPress={() => onSkip(isForward ? SKIP_MS : -SKIP_MS)}
      style={[styles.button, isOverPicture && styles.backing]}
    >
      <Icon icon={isForward ? RotateCw : RotateCcw} size={32} strokeWidth={1.2} />
      <Text variant='meta' color='text' allowFontScaling={false} style={styles.seconds}>{SKIP_SECONDS}</Text>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  button: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center' },
  backing: { borderRadius: 26, backgroundColor: colors.scrim },
  seconds: { position: 'absolute', fontSize: 10 }
}))
