// Displays a local image, decoded at the size of the view and with its Exif orientation applied.

import { Image } from 'react-native'
import FastImage from 'react-native-fast-image'

import { toFileUrl } from './file-url.js'

const RESIZE_MODES = { fit: 'contain', fill: 'cover' }

export function ImageView ({ path, isVault, fitMode = 'fit', style, onLoad, onError }) {
  const imageProps = {
    source: { uri: toFileUrl(path) },
    resizeMode: RESIZE_MODES[fitMode],
    style,
    accessibilityIgnoresInvertColors: true,
    onError: event => onError?.(new Error(`ImageView: path ${path} failed to load: ${event?.nativeEvent?.error}`))
  }
  const reportSize = ({ width, height }) => onLoad?.({ width, height })

  // fast-image copies what it loads into a disk cache outside the protected directory. Image keeps local files in memory only.
  if (isVault) {
    return <Image {...imageProps} resizeMethod='resize' fadeDuration={0} onLoad={event => reportSize(event.nativeEvent.source)} />
  }
  return <FastImage {...imageProps} downsample onLoad={event => reportSize(event.nativeEvent)} />
}
