// Shown in place of a preview: the file's details, and ways to hand it to another app.

import ExternalLink from 'lucide-react-native/icons/external-link'
import Share from 'lucide-react-native/icons/share'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Button } from '#src/components/common/button.js'
import { FramedSection } from '#src/components/common/framed-section.js'
import { Text } from '#src/components/common/text.js'
import { TypeTile } from '#src/components/file/type-tile.js'
import { useItemActions } from '#src/components/file/use-item-actions.js'
import { formatFullDate } from '#src/core/formats/format-dates.js'
import { formatSize } from '#src/core/formats/format-values.js'
import { sizes, spacing } from '#src/styles/spacing.js'

function getMessage ({ file, hasFailed, error }) {
  if (file.sizeBytes === 0) return 'It is empty.'
  if (error?.userMessage) return error.userMessage
  return hasFailed ? 'It may be damaged, or in a form that Sheaf doesn’t read.' : 'Another app may be able to open this type of file.'
}

function Detail ({ label, value }) {
  return (
    <View accessible style={styles.detail}>
      <Text variant='secondary'>{label}</Text>
      <Text variant='secondary' color='text' style={styles.value}>{value}</Text>
    </View>
  )
}

// error, when it has a userMessage, explains the failure.
export function UnsupportedCard ({ file, hasFailed = false, error }) {
  const { shareItem, openInOtherApp } = useItemActions()
  const { width, height } = useWindowDimensions()
  // Two columns keep the buttons on screen in landscape.
  const isLandscape = width > height
  return (
    <ScrollView contentContainerStyle={[styles.content, isLandscape && styles.row]} alwaysBounceVertical={false}>
      <View style={[styles.column, styles.summary, isLandscape && styles.halfColumn]}>
        <TypeTile file={file} size={96} />
        <Text variant='title' accessibilityRole='header' style={styles.title}>{hasFailed ? "Can't preview this file." : 'No preview'}</Text>
        <Text variant='secondary' style={styles.message}>{getMessage({ file, hasFailed, error })}</Text>
      </View>
      <View style={[styles.column, isLandscape && styles.halfColumn]}>
        <FramedSection title='File'>
          <Detail label='Name' value={file.name} />
          <Detail label='Size' value={formatSize(file.sizeBytes)} />
          <Detail label='Modified' value={formatFullDate(file.modifiedAt)} />
        </FramedSection>
        <View style={styles.actions}>
          <Button label='Share' icon={Share} variant='secondary' style={styles.action} onPress={() => shareItem(file)} />
          <Button label='Open in…' icon={ExternalLink} style={styles.action} onPress={() => openInOtherApp(file)} />
        </View>
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', rowGap: spacing.xl, paddingVertical: spacing.lg },
  row: { flexDirection: 'row' },
  column: { width: '100%', maxWidth: sizes.dialogWidth + 2 * spacing.page },
  halfColumn: { width: '50%' },
  summary: { alignItems: 'center', paddingHorizontal: spacing.page },
  title: { marginTop: spacing.xl, textAlign: 'center', textTransform: 'uppercase' },
  message: { maxWidth: 300, marginTop: spacing.md, textAlign: 'center' },
  detail: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  value: { flex: 1, textAlign: 'right' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.page },
  action: { flexGrow: 1, minWidth: 140 }
})
