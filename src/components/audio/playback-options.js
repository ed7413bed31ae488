// The speed and sleep timer buttons, and the sheets that they open.

import dayjs from 'dayjs'
import Gauge from 'lucide-react-native/icons/gauge'
import Moon from 'lucide-react-native/icons/moon'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { Sheet } from '#src/components/common/sheet.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { OptionButton } from '#src/components/player/option-button.js'
import { SpeedOptions } from '#src/components/player/speed-options.js'
import { formatRate } from '#src/core/player/playback-rates.js'
import { setAudioRate, setSleepTimer } from '#src/store/audio/slice.js'
import { startSleepTimer } from '#src/store/audio/thunks.js'
import { spacing } from '#src/styles/spacing.js'

const SLEEP_MINUTE_COUNTS = [5, 15, 30, 45, 60]

function describeSleepTimer (sleepTimer) {
  if (!sleepTimer) return undefined
  return sleepTimer.type === 'endOfTrack' ? 'After this track' : `Stops at ${dayjs(sleepTimer.deadlineAt).format('HH:mm')}`
}

export function PlaybackOptions ({ rate, sleepTimer }) {
  const dispatch = useDispatch()
  const { present, showMenu } = useOverlays()
  const sleepDescription = describeSleepTimer(sleepTimer)

  async function chooseRate () {
    const chosenRate = await present(({ isOpen, close }) => (
      <Sheet isOpen={isOpen} onClose={() => close()} title='Speed'><SpeedOptions rate={rate} onChange={close} /></Sheet>
    ))
    if (chosenRate) dispatch(setAudioRate(chosenRate))
  }

  function chooseSleepTimer () {
    const options = [
      { label: 'Off', isSelected: !sleepTimer, onSelect: () => dispatch(setSleepTimer(null)) },
      ...SLEEP_MINUTE_COUNTS.map(minuteCount => ({ label: `${minuteCount} minutes`, onSelect: () => dispatch(startSleepTimer(minuteCount * 60_000)) })),
      { label: 'End of this track', isSelected: sleepTimer?.type === 'endOfTrack', onSelect: () => dispatch(setSleepTimer({ type: 'endOfTrack' })) }
    ]
    showMenu({ title: 'Sleep timer', subtitle: sleepDescription, options })
  }

  return (
    <View style={styles.options}>
      <OptionButton icon={Gauge} label={`Speed, ${formatRate(rate)}`} value={formatRate(rate)} color={rate === 1 ? 'textSecondary' : 'accent'} onPress={chooseRate} />
      <OptionButton
        canShrink
        icon={Moon}
        label={`Sleep timer, ${sleepDescription ?? 'off'}`}
        value={sleepDescription ?? 'Sleep timer'}
        color={sleepTimer ? 'accent' : 'textSecondary'}
        onPress={chooseSleepTimer}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.lg }
})
