// The column count and tile size of the grid for the current window.

import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { sizes, spacing } from '#src/styles/spacing.js'

export const TILE_GAP = 10
// Each cell holds half a gap on either side of its tile.
export const GRID_PADDING = spacing.page - TILE_GAP / 2

export function useGridLayout () {
  const { width, fontScale } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const gridWidth = width - insets.left - insets.right - 2 * GRID_PADDING
  const minCellWidth = (width >= sizes.wideLayout ? 136 : 98) * Math.max(1, fontScale)
  const columnCount = Math.max(2, Math.floor(gridWidth / minCellWidth))
  return { columnCount, tileSize: Math.floor(gridWidth / columnCount - TILE_GAP) }
}
