// One library's notice and licence text.

import { StyleSheet, View } from 'react-native'

import { Divider } from '#src/components/common/divider.js'
import { Sheet } from '#src/components/common/sheet.js'
import { Text } from '#src/components/common/text.js'
import { spacing } from '#src/styles/spacing.js'

// Licence files are wrapped at 80 columns, which is wider than a phone.
const splitIntoParagraphs = text => text.split(/\n\s*\n/).map(paragraph => paragraph.replace(/\s+/g, ' ').trim())

export function LicenseSheet ({ isOpen, onClose, name, license, notice, text }) {
  const body = [notice, text].filter(Boolean).join('\n\n') || `${name} is published under the ${license} licence.`
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={name} subtitle={license} header={<Divider />}>
      <View style={styles.paragraphs}>
        {splitIntoParagraphs(body).map((paragraph, index) => <Text key={index} variant='reading' selectable>{paragraph}</Text>)}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md, padding: spacing.page }
})
