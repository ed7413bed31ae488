// Text and TextInput with allowFontScaling, maxFontSizeMultiplier and ellipsizeMode, as on a phone.

import { createContext, useContext, useImperativeHandle, useRef } from 'react'
import { Text as BrowserText, TextInput as BrowserTextInput, StyleSheet } from 'react-native'

import { useEllipsis } from './ellipsis.js'
import { useFontScale } from './font-scale.js'

const SCALED_PROPERTIES = ['fontSize', 'lineHeight']

// A nested Text inherits the limit of its parent.
const MaxScaleContext = createContext(Infinity)

function useScaledStyle ({ style, allowFontScaling, maxFontSizeMultiplier }) {
  const inheritedMaxScale = useContext(MaxScaleContext)
  const maxScale = allowFontScaling === false ? 1 : maxFontSizeMultiplier ?? inheritedMaxScale
  const scale = Math.min(useFontScale(), maxScale)
  if (scale === 1) return { style, maxScale }

  const flatStyle = StyleSheet.flatten(style)
  const scaledEntries = SCALED_PROPERTIES.filter(property => flatStyle[property]).map(property => [property, flatStyle[property] * scale])
  return { style: [style, Object.fromEntries(scaledEntries)], maxScale }
}

function Text ({ ref, ...props }) {
  const elementRef = useRef(null)
  const { style, maxScale } = useScaledStyle(props)
  useImperativeHandle(ref, () => elementRef.current, [])
  useEllipsis(elementRef, props)
  return <MaxScaleContext value={maxScale}><BrowserText {...props} ref={elementRef} style={style} /></MaxScaleContext>
}

function TextInput (props) {
  return <BrowserTextInput {...props} style={useScaledStyle(props).style} />
}

export const browserTextPrimitives = { Text, TextInput }
