// The privacy note, the licences and the version.

import { StyleSheet } from 'react-native'
import { useNavigate } from 'react-router-native'

import { FramedSection } from '#src/components/common/framed-section.js'
import { Row } from '#src/components/common/row.js'
import { Text } from '#src/components/common/text.js'
import { LICENSES_PATH, PRIVACY_PATH } from '#src/hooks/route-paths.js'
import { usePlatform } from '#src/hooks/use-platform.js'
import { spacing } from '#src/styles/spacing.js'

export function AboutSettings () {
  const navigate = useNavigate()
  const { deviceInfo } = usePlatform()
  return (
    <FramedSection title='About'>
      <Text variant='secondary' style={styles.note}>Sheaf has no accounts, no tracking and no uploads. Your files stay on this device.</Text>
      <Row label='About privacy' hasChevron onPress={() => navigate(PRIVACY_PATH)} />
      <Row label='Open-source licences' hasChevron onPress={() => navigate(LICENSES_PATH)} />
      <Row label='Version' value={deviceInfo.appVersion} />
    </FramedSection>
  )
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md }
})
