// Draws the Portal layers over its children and above the keyboard. Screen readers reach only the top open layer.

import { useMemo, useState } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'

import { PortalContext } from './portal.js'

// renderTopLayer({ hasOpenLayer }) draws what stays above every layer.
export function PortalHost ({ renderTopLayer, children }) {
  const [layers, setLayers] = useState([])
  const registry = useMemo(() => ({
    setLayer: layer => setLayers(current => current.some(({ id }) => id === layer.id)
      ? current.map(other => other.id === layer.id ? layer : other)
      : [...current, layer]),
    removeLayer: layerId => setLayers(current => current.filter(({ id }) => id !== layerId))
  }), [])
  const topLayer = layers.findLast(layer => layer.isOpen)

  return (
    <PortalContext value={registry}>
      <View aria-hidden={Boolean(topLayer)} collapsable={false} style={styles.content}>{children}</View>
      <KeyboardAvoidingView behavior='padding' style={styles.layer}>
        <View style={styles.visibleArea}>
          {layers.map(layer => (
            <View key={layer.id} aria-hidden={layer !== topLayer} collapsable={false} style={layer.isOpen ? styles.layer : styles.closingLayer}>
              {layer.element}
            </View>
          ))}
          {renderTopLayer?.({ hasOpenLayer: Boolean(topLayer) })}
        </View>
      </KeyboardAvoidingView>
    </PortalContext>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  visibleArea: { flex: 1, pointerEvents: 'box-none' },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  closingLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' }
})
