// What Sheaf does with the user's files, on the system it is running on.

import { StyleSheet } from 'react-native'

import { SectionLabel } from '#src/components/common/section-label.js'
import { Text } from '#src/components/common/text.js'
import { BackHeader } from '#src/components/layout/back-header.js'
import { Page } from '#src/components/layout/page.js'
import { ScrollContent } from '#src/components/layout/scroll-content.js'
import { usePlatform } from '#src/hooks/use-platform.js'
import { sizes, spacing } from '#src/styles/spacing.js'

// A paragraph is a string, or a string for each system.
const SECTIONS = [
  {
    title: 'No network',
    paragraphs: [
      'Sheaf has no accounts, no tracking and no uploads. It makes no network requests, and documents can’t load anything from the internet.',
      {
        ios: 'Other apps get a file only when you share it or choose it in the Files app.',
        android: 'Other apps get a file only when you share it or choose it in the system’s file picker. Sheaf doesn’t have permission to use the internet.'
      }
    ]
  },
  {
    title: 'No cloud backup',
    paragraphs: [
      {
        ios: 'Your files are left out of iCloud and computer backups.',
        android: 'Your files are left out of cloud backups. A direct transfer to your next phone can include them, vault files too, but only if they total less than 2 GB.'
      },
      'If this device is lost or reset, so are the files. Share a copy of anything you can’t replace.'
    ]
  },
  {
    title: 'Uninstalling',
    paragraphs: [
      'Deleting Sheaf deletes every file in it, including the vault, along with your folders, collections and settings. The originals you imported from stay where they were.'
    ]
  },
  {
    title: 'The vault',
    paragraphs: [
      'The vault opens with your face, fingerprint or device passcode, so anyone who can unlock this device can open it. Its files stay out of Browse, Search and other apps, and out of the app switcher.',
      {
        ios: 'Each vault file has complete file protection: it’s encrypted and unreadable while the device is locked.',
        android: 'Vault files are in Sheaf’s private storage, which Android encrypts until you first unlock the device after a restart. Sheaf adds no encryption of its own.'
      },
      'The names and sizes of vault files are kept in Sheaf’s private database with those of your other files. A vault file that you share leaves the vault’s protection.'
    ]
  }
]

export function PrivacyPage () {
  const { os } = usePlatform().deviceInfo
  return (
    <Page>
      <BackHeader title='About privacy' hasDivider />
      <ScrollContent style={styles.content}>
        {SECTIONS.map(({ title, paragraphs }) => [
          <SectionLabel key={title} label={title} />,
          paragraphs.map((paragraph, index) => (
            <Text key={index} variant='reading' style={styles.paragraph}>{typeof paragraph === 'string' ? paragraph : paragraph[os]}</Text>
          ))
        ])}
      </ScrollContent>
    </Page>
  )
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: sizes.wideLayout, alignSelf: 'center' },
  paragraph: { marginHorizontal: spacing.page, marginTop: spacing.xs, marginBottom: spacing.sm }
})
