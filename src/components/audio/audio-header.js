// The full player's header: minimize, where the queue came from, and the file's menu.

import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '#src/components/common/icon-button.js'
import { Text } from '#src/components/common/text.js'
import { useItemActions } from '#src/components/file/use-item-actions.js'
import { useGoBack } from '#src/hooks/use-go-back.js'
import { useGetListingNameQuery } from '#src/store/audio/endpoints.js'
import { sizes, spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

export function AudioHeader ({ file, source }) {
  const goBack = useGoBack()
  const { showItemMenu } = useItemActions()
  const { data: listingName, isError } = useGetListingNameQuery({ source })
  const hasListing = !isError && listingName !== ''
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronDown} size={24} label={file.isVault ? 'Close player' : 'Minimize player'} onPress={goBack} />
      <View accessible accessibilityRole='header' style={styles.titles}>
        <Text variant='label' color='textTertiary' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{hasListing ? 'Playing from' : 'Now playing'}</Text>
        {hasListing && <Text variant='secondary' color='text' numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{listingName ?? '\u00A0'}</Text>}
      </View>
      <IconButton icon={Ellipsis} label='More actions' onPress={() => showItemMenu(file)} />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 6 },
  titles: { flex: 1, alignItems: 'center' }
})
