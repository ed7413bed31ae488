// A list row: icon, label, detail line, trailing value or control. It is a button when it has onPress.

import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { Icon } from './icon.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'
import { truncateMiddle } from './truncate-middle.js'

// About two lines on a phone. The end of a name is kept, because it often holds its year or number.
const MAX_NAME_LENGTH = 44

export function Row ({
  label, detail, value, icon, iconColor, leading, trailing, children, color, hasChevron, isSelected, isName, numberOfLines,
  onPress, style, ...touchableProps
}) {
  const styles = useStyles()
  const labelColor = isSelected ? 'accent' : color
  const rowStyle = [styles.row, isSelected && styles.selected, style]
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={iconColor ?? labelColor ?? 'textSecondary'} />}
      <View style={[styles.content, children && styles.wrappingContent]}>
        <View style={styles.labels}>
          <Text color={labelColor} numberOfLines={numberOfLines}>{isName ? truncateMiddle(label, MAX_NAME_LENGTH) : label}</Text>
          {Boolean(detail) && <Text variant='meta'>{detail}</Text>}
        </View>
        {value != null && <Text variant='meta' style={styles.value}>{value}</Text>}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={16} color='textTertiary' />}
    </>
  )

  if (!onPress) return <View style={rowStyle}>{content}</View>
  return (
    <Touchable
      label={[label, detail, value].filter(part => part != null && part !== '').join(', ')}
      aria-selected={isSelected}
      feedback='highlight'
      onPress={onPress}
      style={rowStyle}
      {...touchableProps}
    >
      {content}
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  selected: { backgroundColor: colors.accentWash },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  // A control that does not fit beside the label moves below it.
  wrappingContent: { flexWrap: 'wrap' },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  value: { flexShrink: 0, maxWidth: '50%', textAlign: 'right' }
}))
