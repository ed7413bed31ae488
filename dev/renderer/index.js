// The renderer as src/ imports it in the preview: react-native-web, with the text features that it ignores.

export * from 'react-native-web'
export { useWindowDimensions } from './font-scale.js'
export { Text, TextInput } from './text.js'
