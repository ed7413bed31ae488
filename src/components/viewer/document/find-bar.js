// Find in document: the query, the match count, and steps between matches.

import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useEffect, useRef, useState } from 'react'
import { View } from 'react-native'

import { IconButton } from '#src/components/common/icon-button.js'
import { Icon } from '#src/components/common/icon.js'
import { useTextPrimitives } from '#src/components/common/text-primitives.js'
import { Text } from '#src/components/common/text.js'
import { BottomBar } from '#src/components/layout/bottom-bar.js'
import { formatNumber } from '#src/core/formats/format-values.js'
import { MAX_QUERY_LENGTH } from '#src/core/search/parse-query.js'
import { useBackHandler } from '#src/hooks/use-back-handler.js'
import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'
import { useTheme } from '#src/styles/theme.js'
import { typography } from '#src/styles/typography.js'

const TYPING_DELAY_MS = 150

// The controls share one row, so they grow less than body text.
const MAX_FONT_SCALE = 1.3

function getMatchLabel (matches) {
  if (matches === null) return '…'
  const { matchNumber, matchCount, isComplete } = matches
  return matchCount === 0 ? 'No matches' : `${formatNumber(matchNumber)} of ${formatNumber(matchCount)}${isComplete ? '' : '+'}`
}

export function FindBar ({ initialQuery, matches, onFind, onStep, onClose }) {
  const styles = useStyles()
  const { TextInput } = useTextPrimitives()
  const { colors, isDark } = useTheme()
  const [query, setQuery] = useState(initialQuery)
  const timerIdRef = useRef(null)
  const hasMatches = matches?.matchCount > 0

  // Back from a search result returns to the results in one step.
  useBackHandler(onClose, initialQuery === '')
  useEffect(() => () => clearTimeout(timerIdRef.current), [])

  function changeQuery (nextQuery) {
    setQuery(nextQuery)
    clearTimeout(timerIdRef.current)
    timerIdRef.current = setTimeout(() => onFind(nextQuery), TYPING_DELAY_MS)
  }

  return (
    <BottomBar>
      <View style={styles.field}>
        <Icon icon={Search} size={18} color='textSecondary' />
        <TextInput
          accessibilityLabel='Text to find'
          placeholder='Find'
          value={query}
          autoFocus={initialQuery === ''}
          autoCapitalize='none'
          autoCorrect={false}
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          returnKeyType='search'
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accent}
          style={styles.input}
          onChangeText={changeQuery}
        />
        {query !== '' && <Text variant='meta' aria-live='polite' maxFontSizeMultiplier={MAX_FONT_SCALE}>{getMatchLabel(matches)}</Text>}
      </View>
      {matches?.matchCount !== 0 && (
        <>
          <IconButton icon={ChevronUp} size={20} label='Previous match' isDisabled={!hasMatches} onPress={() => onStep(-1)} />
          <IconButton icon={ChevronDown} size={20} label='Next match' isDisabled={!hasMatches} onPress={() => onStep(1)} />
        </>
      )}
      <IconButton icon={X} size={20} label='Close find' onPress={onClose} />
    </BottomBar>
  )
}

const useStyles = createStyles(({ colors }) => ({
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.row,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text
  }
}))
