// Covers the picture at the end, and offers the next video.

import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { StyleSheet, View } from 'react-native'

import { Button } from '#src/components/common/button.js'
import { FileName } from '#src/components/common/file-name.js'
import { Text } from '#src/components/common/text.js'
import { splitExtension } from '#src/core/library/names.js'
import { createStyles } from '#src/styles/create-styles.js'
import { applyOpacity } from '#src/styles/palette.js'
import { spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

export function EndCard ({ nextFile, onReplay, onNext }) {
  const styles = useStyles()
  return (
    <View style={styles.card}>
      <Text variant='label' aria-live='polite' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{nextFile ? 'Up next' : 'Finished'}</Text>
      {nextFile && <FileName name={splitExtension(nextFile.name).stem} isBold maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />}
      <View style={styles.actions}>
        <Button variant='secondary' icon={RotateCcw} label='Watch again' onPress={onReplay} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.action} />
        {nextFile && <Button icon={SkipForward} label='Play next' onPress={onNext} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.action} />}
      </View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: applyOpacity(colors.surface, 0.82)
  },
  actions: { maxWidth: '100%', flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
  action: { flexShrink: 1, paddingHorizontal: spacing.md }
}))
