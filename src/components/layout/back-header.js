// The header of a pushed page: Back, a title with a summary line, and trailing actions.

import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { View } from 'react-native'

import { Heading } from '#src/components/common/heading.js'
import { IconButton } from '#src/components/common/icon-button.js'
import { useGoBack } from '#src/hooks/use-go-back.js'
import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'

export function BackHeader ({ title, subtitle, actions, onBack, hasDivider = false, style }) {
  const styles = useStyles()
  const goBack = useGoBack()
  return (
    <View style={[styles.header, hasDivider && styles.divider, style]}>
      <IconButton icon={ChevronLeft} size={24} label='Back' onPress={onBack ?? goBack} />
      <View style={styles.titles}>{Boolean(title) && <Heading title={title} subtitle={subtitle} subtitleLineCount={1} />}</View>
      {actions}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  header: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', paddingLeft: 6, paddingRight: 6, paddingVertical: spacing.xs },
  divider: { borderBottomWidth: sizes.line, borderColor: colors.divider },
  titles: { flex: 1, marginLeft: spacing.xxs, marginRight: spacing.sm }
}))
