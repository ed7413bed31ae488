// The query field and the filter chips. They share a line when the window is wide.

import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useRef } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { IconButton } from '#src/components/common/icon-button.js'
import { TextField } from '#src/components/common/text-field.js'
import { MAX_QUERY_LENGTH } from '#src/core/search/parse-query.js'
import { useSearchRoute } from '#src/hooks/use-search-route.js'
import { sizes, spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

import { FilterChips } from './filter-chips.js'

export function SearchHeader () {
  const { query, updateSearch } = useSearchRoute()
  const isWide = useWindowDimensions().width >= sizes.wideLayout
  const inputRef = useRef(null)

  function clearQuery () {
    updateSearch({ query: '' })
    inputRef.current.focus()
  }

  return (
    <View style={[styles.header, isWide && styles.wideHeader]}>
      <TextField
        ref={inputRef}
        label='Search files'
        isLabelHidden
        icon={Search}
        placeholder='Names and contents'
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        enterKeyHint='search'
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={text => updateSearch({ query: text })}
        trailing={query !== '' && <IconButton icon={X} size={16} color='textSecondary' label='Clear search' onPress={clearQuery} />}
        style={isWide ? styles.wideField : styles.field}
      />
      <FilterChips style={isWide && styles.wideChips} />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.xs, gap: spacing.xs },
  wideHeader: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingBottom: spacing.sm },
  field: { marginHorizontal: spacing.page },
  wideField: { flex: 1, marginLeft: spacing.page },
  wideChips: { maxWidth: '55%' }
})
