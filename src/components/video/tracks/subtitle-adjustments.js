// Delay, text size and encoding of a subtitle file. For other tracks they are disabled, with the reason.

import { StyleSheet } from 'react-native'

import { Divider } from '#src/components/common/divider.js'
import { Row } from '#src/components/common/row.js'
import { Stepper } from '#src/components/common/stepper.js'
import { Text } from '#src/components/common/text.js'
import { DELAY_STEP_MS, MAX_DELAY_MS } from '#src/core/subtitles/subtitle-settings.js'
import { useSettings } from '#src/hooks/use-settings.js'
import { spacing } from '#src/styles/spacing.js'

const TEXT_SIZE_PERCENT = { min: 60, max: 200, step: 10 }

const SIGNS = { '-1': '−', 0: '', 1: '+' }
const formatDelay = delayMs => `${SIGNS[Math.sign(delayMs)]}${(Math.abs(delayMs) / 1000).toFixed(1)} s`

function getDisabledReason ({ subtitleTrack, subtitle }, { error }) {
  if (!subtitleTrack) return 'Turn subtitles on to adjust them.'
  if (!subtitle) return 'Built-in subtitles can’t be adjusted. Load a subtitle file to change these.'
  return error ? `${error.userMessage} Try another encoding or another file.` : null
}

function StepperRow ({ label, value, min, max, step, formatValue, isDisabled, onChange }) {
  return (
    <>
      <Row label={label} color={isDisabled ? 'textTertiary' : 'text'} style={styles.stepperRow}>
        <Stepper
          label={label.toLowerCase()}
          value={formatValue(value)}
          canDecrement={!isDisabled && value > min}
          canIncrement={!isDisabled && value < max}
          onDecrement={() => onChange(value - step)}
          onIncrement={() => onChange(value + step)}
        />
      </Row>
      <Divider />
    </>
  )
}

export function SubtitleAdjustments ({ tracks, subtitles, onChooseEncoding }) {
  const [, updateSettings] = useSettings()
  const disabledReason = getDisabledReason(tracks, subtitles)
  const isDisabled = disabledReason !== null
  const encodingLabel = tracks.subtitle?.encoding?.toUpperCase() ?? ['Automatic', subtitles.detectedEncoding?.toUpperCase()].filter(Boolean).join(' · ')

  return (
    <>
      {isDisabled && <Text variant='meta' style={styles.reason}>{disabledReason}</Text>}
      <StepperRow
        label='Delay'
        value={subtitles.delayMs}
        min={-MAX_DELAY_MS}
        max={MAX_DELAY_MS}
        step={DELAY_STEP_MS}
        formatValue={formatDelay}
        isDisabled={isDisabled}
        onChange={delayMs => tracks.updateSubtitleSettings({ delayMs })}
      />
      <StepperRow
        label='Text size'
        value={Math.round(subtitles.textScale * 100)}
        {...TEXT_SIZE_PERCENT}
        formatValue={percent => `${percent}%`}
        isDisabled={isDisabled}
        onChange={percent => updateSettings({ subtitleTextScale: percent / 100 })}
      />
      <Row hasChevron label='Encoding' value={encodingLabel} isDisabled={!tracks.subtitle} onPress={onChooseEncoding} />
    </>
  )
}

const styles = StyleSheet.create({
  stepperRow: { paddingVertical: 6 },
  reason: { paddingHorizontal: spacing.page, paddingTop: spacing.md, paddingBottom: spacing.xs }
})
