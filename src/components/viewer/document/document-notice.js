// Says what the preview leaves out of a document, and offers another app for it.

import ExternalLink from 'lucide-react-native/icons/external-link'
import { StyleSheet } from 'react-native'

import { Banner } from '#src/components/common/banner.js'
import { IconButton } from '#src/components/common/icon-button.js'
import { useItemActions } from '#src/components/file/use-item-actions.js'

export function DocumentNotice ({ file, message, style }) {
  const { openInOtherApp } = useItemActions()
  return (
    <Banner message={message} style={[styles.banner, style]}>
      <IconButton icon={ExternalLink} size={20} label='Open in another app' onPress={() => openInOtherApp(file)} />
    </Banner>
  )
}

const styles = StyleSheet.create({
  // Aligns the button with the header's menu button.
  banner: { paddingRight: 6 }
})
