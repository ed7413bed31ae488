// A Lucide icon in a colour role. The control around it carries the accessibility label.

import { memo } from 'react'

import { sizes } from '#src/styles/spacing.js'
import { useColor } from '#src/styles/theme.js'

const ICON_STYLE = { flexShrink: 0 }

// Memoized, because a recycled row would otherwise rebuild each icon's SVG tree.
export const Icon = memo(function Icon ({ icon: LucideIcon, size = sizes.icon, color = 'text', isFilled = false, strokeWidth = 1.5 }) {
  const iconColor = useColor(color)
  return <LucideIcon size={size} color={iconColor} fill={isFilled ? iconColor : 'none'} strokeWidth={strokeWidth} style={ICON_STYLE} aria-hidden />
})
