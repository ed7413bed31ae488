// The page indicator of a PDF or a multi-page TIFF, with steps to the adjacent pages and a prompt for any other.

import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '#src/components/common/icon-button.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { AppError } from '#src/core/errors.js'
import { spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

function parsePage (text, pageCount) {
  const page = Number(text)
  if (Number.isInteger(page) && page >= 1 && page <= pageCount) return page
  throw new AppError('INVALID_PAGE', `parsePage: text "${text}" is not an integer from 1 to ${pageCount}`, {
    userMessage: `Enter a page from 1 to ${pageCount}.`
  })
}

export function PageControls ({ page, pageCount, onPageRequest }) {
  const { promptText } = useOverlays()
  const indicator = pageCount ? `Page ${page} of ${pageCount}` : 'Opening…'

  function promptForPage () {
    promptText({
      title: 'Go to page',
      label: `Page (1–${pageCount})`,
      confirmLabel: 'Go',
      keyboardType: 'number-pad',
      onSubmit: text => onPageRequest(parsePage(text, pageCount))
    })
  }

  return (
    <View style={styles.controls}>
      <Touchable label={`${indicator}. Go to page`} disabled={!(pageCount > 1)} style={styles.indicator} onPress={promptForPage}>
        <Text variant='secondary' color='text' numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{indicator}</Text>
        {pageCount > 1 && <Text variant='secondary' color='accent' numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>Go to…</Text>}
      </Touchable>
      <IconButton icon={ChevronUp} label='Previous page' isDisabled={!pageCount || page <= 1} onPress={() => onPageRequest(page - 1)} />
      <IconButton icon={ChevronDown} label='Next page' isDisabled={!pageCount || page >= pageCount} onPress={() => onPageRequest(page + 1)} />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { width: '100%', flexDirection: 'row', paddingRight: spacing.xxs },
  indicator: { flex: 1, minHeight: 48, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', columnGap: spacing.md, paddingHorizontal: spacing.md }
})
