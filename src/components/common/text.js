// Text in a type variant and a colour role. A nested Text inherits whatever it does not set.

import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'

import { useColor } from '#src/styles/theme.js'
import { fonts, typography } from '#src/styles/typography.js'

import { useTextPrimitives } from './text-primitives.js'

const SECONDARY_VARIANTS = ['secondary', 'meta', 'label']
// Large type grows less, as it does in the system's own text styles.
const MAX_FONT_SCALES = { display: 1.3, title: 1.4 }

const ParentVariantContext = createContext(null)

export function Text ({ variant, color, isBold = false, style, children, ...textProps }) {
  const { Text: NativeText } = useTextPrimitives()
  const parentVariant = useContext(ParentVariantContext)
  const activeVariant = variant ?? parentVariant ?? 'body'
  const defaultColor = SECONDARY_VARIANTS.includes(activeVariant) ? 'textSecondary' : 'text'
  const textColor = useColor(color ?? (parentVariant ? undefined : defaultColor))
  const boldStyle = activeVariant === 'reading' ? styles.boldReading : styles.bold

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[activeVariant]}
      style={[activeVariant !== parentVariant && styles[activeVariant], isBold && boldStyle, textColor && { color: textColor }, style]}
      {...textProps}
    >
      {typeof children === 'string' ? children : <ParentVariantContext value={activeVariant}>{children}</ParentVariantContext>}
    </NativeText>
  )
}

const styles = StyleSheet.create({
  ...typography,
  bold: { fontFamily: fonts.bold },
  boldReading: { fontWeight: '600' }
})
