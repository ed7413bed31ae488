// Lays out the current image and its two neighbours side by side. Mounting a neighbour preloads it.

import { useState } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useDisplayImage } from '#src/hooks/use-display-image.js'
import { useGetFileQuery } from '#src/store/library/endpoints.js'
import { spacing } from '#src/styles/spacing.js'

import { FailedImage } from './failed-image.js'
import { usePager } from './use-pager.js'
import { ZoomableImage } from './zoomable-image.js'

function PageContent ({ file, tiffPageIndex, cardInsets, onFailureShown, ...pageProps }) {
  const { path, error } = useDisplayImage(file, tiffPageIndex)
  const [loadError, setLoadError] = useState(null)
  if (error || loadError) return <FailedImage file={file} error={error} insets={cardInsets} onShow={onFailureShown} {...pageProps} />
  return <ZoomableImage file={file} path={path} hasPlaceholder={tiffPageIndex === 0} onError={setLoadError} {...pageProps} />
}

function ImagePage ({ fileId, pageIndex, pageStride, ...contentProps }) {
  const { currentData: file } = useGetFileQuery({ fileId })
  const { position } = contentProps.pager
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (pageIndex - position.get()) * pageStride }] }))
  return (
    <Animated.View aria-hidden={!contentProps.isCurrent} style={[StyleSheet.absoluteFill, offsetStyle]}>
      {file && <PageContent key={`${file.relativePath}:${file.format}:${contentProps.tiffPageIndex}`} file={file} {...contentProps} />}
    </Animated.View>
  )
}

export function ImagePager ({ fileIds, index, tiffPageIndex, viewport, onIndexChange, ...contentProps }) {
  const pageStride = viewport.width + spacing.lg
  const pager = usePager({ index, pageCount: fileIds.length, pageStride, onIndexChange })
  return [index - 1, index, index + 1].filter(pageIndex => pageIndex in fileIds).map(pageIndex => (
    <ImagePage
      key={fileIds[pageIndex]}
      fileId={fileIds[pageIndex]}
      pageIndex={pageIndex}
      pageStride={pageStride}
      pager={pager}
      viewport={viewport}
      isCurrent={pageIndex === index}
      tiffPageIndex={pageIndex === index ? tiffPageIndex : 0}
      {...contentProps}
    />
  ))
}
