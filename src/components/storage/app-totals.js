// Everything that the app stores. The vault, the index and the cache appear only as totals.

import { StyleSheet, View } from 'react-native'

import { FramedSection } from '#src/components/common/framed-section.js'
import { Text } from '#src/components/common/text.js'
import { formatSize } from '#src/core/formats/format-values.js'
import { useThumbnailCache } from '#src/hooks/use-thumbnail-cache.js'
import { spacing } from '#src/styles/spacing.js'

export function AppTotals ({ sizeBytes, vaultBytes, databaseBytes }) {
  const { sizeBytes: cacheBytes = 0 } = useThumbnailCache()
  return (
    <FramedSection title='Used by Sheaf' style={styles.section}>
      <View style={styles.lines}>
        <TotalLine label='Files' sizeBytes={sizeBytes} />
        {vaultBytes > 0 && <TotalLine label='Vault' sizeBytes={vaultBytes} />}
        <TotalLine label='Search index' sizeBytes={databaseBytes} />
        <TotalLine label='Thumbnail cache' sizeBytes={cacheBytes} />
      </View>
      <View style={styles.lines}>
        <TotalLine label='Total' sizeBytes={sizeBytes + vaultBytes + databaseBytes + cacheBytes} isBold />
      </View>
    </FramedSection>
  )
}

function TotalLine ({ label, sizeBytes, isBold }) {
  return (
    <View accessible accessibilityLabel={`${label}, ${formatSize(sizeBytes)}`} style={styles.line}>
      <Text variant='secondary' color='text' isBold={isBold} style={styles.label}>{label}</Text>
      <Text variant='secondary' color={isBold ? 'text' : undefined} isBold={isBold}>{formatSize(sizeBytes)}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  lines: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 }
})
