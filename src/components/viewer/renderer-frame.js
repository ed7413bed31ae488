// The area of a native renderer, which stays mounted under `cover` while it has nothing to show.

import { View } from 'react-native'

import { createStyles } from '#src/styles/create-styles.js'

export function RendererFrame ({ cover, style, children }) {
  const styles = useStyles()
  return (
    <View style={[styles.frame, style]}>
      {children}
      {cover && <View style={styles.cover}>{cover}</View>}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1 },
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.surface }
}))
