// The Smart Categories section of the Browse root, in two columns where its labels fit.

import { useWindowDimensions, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { FramedSection } from '#src/components/common/framed-section.js'
import { Icon } from '#src/components/common/icon.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { useColumnCount } from '#src/components/layout/columns.js'
import { formatNumber } from '#src/core/formats/format-values.js'
import { SMART_CATEGORIES } from '#src/core/library/smart-categories.js'
import { splitIntoBatches } from '#src/core/utilities/split-into-batches.js'
import { getCategoryPath } from '#src/hooks/route-paths.js'
import { useGetListingTotalsQuery } from '#src/store/library/endpoints.js'
import { createStyles } from '#src/styles/create-styles.js'
import { sizes, spacing } from '#src/styles/spacing.js'
import { useTheme } from '#src/styles/theme.js'

import { getCategoryAppearance } from './category-appearance.js'

const MIN_COLUMN_WIDTH = 175

export function CategoriesSection ({ isDisabled }) {
  const styles = useStyles()
  const { width, fontScale } = useWindowDimensions()
  const sectionWidth = width / useColumnCount()
  const columnCount = sectionWidth >= 2 * MIN_COLUMN_WIDTH * fontScale ? 2 : 1

  return (
    <FramedSection title='Smart Categories'>
      {splitIntoBatches(SMART_CATEGORIES, columnCount).map(categories => (
        <View key={categories[0].id} style={styles.row}>
          {categories.map((category, index) => (
            <View key={category.id} style={[styles.cell, index > 0 && styles.innerCell]}>
              <CategoryButton category={category} isFullWidth={columnCount === 1} isDisabled={isDisabled} />
            </View>
          ))}
        </View>
      ))}
    </FramedSection>
  )
}

function CategoryButton ({ category, isFullWidth, isDisabled }) {
  const styles = useStyles()
  const navigate = useNavigate()
  const { colors } = useTheme()
  const { data: totals } = useGetListingTotalsQuery({ source: { type: 'category', categoryId: category.id } })
  const { icon, typeGroup } = getCategoryAppearance(category)
  const countText = totals ? formatNumber(totals.fileCount) : ''

  return (
    <Touchable
      label={`${category.name}, ${countText}`}
      feedback='highlight'
      isDisabled={isDisabled}
      onPress={() => navigate(getCategoryPath(category.id))}
      style={[styles.button, isFullWidth && styles.fullWidthButton]}
    >
      <Icon icon={icon} size={18} color={colors.typeGroups[typeGroup] ?? 'textSecondary'} />
      <View style={styles.labels}>
        <Text variant='secondary' color='text' style={styles.name}>{category.name}</Text>
        <Text variant='meta'>{countText}</Text>
      </View>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  innerCell: { borderLeftWidth: sizes.line, borderColor: colors.divider },
  button: { flexGrow: 1, minHeight: 47, flexDirection: 'row', alignItems: 'center', gap: 9, paddingLeft: 15, paddingRight: spacing.md, paddingVertical: spacing.xs },
  // Lines the icon, name and count up with those of the rows in the other sections.
  fullWidthButton: { gap: spacing.md + 1, paddingLeft: spacing.lg + 1, paddingRight: spacing.lg },
  // A count that does not fit beside the name moves below it.
  labels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: spacing.xs },
  name: { flexShrink: 1 }
}))
