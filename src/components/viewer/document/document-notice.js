// Says what the preview leaves out of a document, and offers another app for it.

import ExternalLink from 'lucide-react-native/icons/external-link'

import { Banner } from '#src/components/common/banner.js'
import { IconButton } from '#src/components/common/icon-button.js'
import { useItemActions } from '#src/components/file/use-item-actions.js'
import { createStyles } from '#src/styles/create-styles.js'
import { sizes } from '#src/styles/spacing.js'

export function DocumentNotice ({ file, message, style }) {
  const styles = useStyles()
  const { openInOtherApp } = useItemActions()
  return (
    <Banner message={message} style={[styles.banner, style]}>
      <IconButton icon={ExternalLink} size={20} label='Open in another app' onPress={() => openInOtherApp(file)} />
    </Banner>
  )
}

const useStyles = createStyles(({ colors }) => ({
  // The padding aligns the button with the header's. A table's column headers have the same background, hence the line.
  banner: { paddingRight: 6, borderBottomWidth: sizes.line, borderColor: colors.border }
}))
