// The image gallery: the listing's images in its order, under a header and a filmstrip that a tap hides.

import { useCallback, useState } from 'react'
import { StatusBar, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useNavigate } from 'react-router-native'

import { Page } from '#src/components/layout/page.js'
import { formatNumber, formatSize } from '#src/core/formats/format-values.js'
import { getViewerPath } from '#src/hooks/route-paths.js'
import { useThumbnail } from '#src/hooks/use-thumbnail.js'
import { useGetTiffPageCountQuery } from '#src/store/images/endpoints.js'
import { useListFileIdsQuery } from '#src/store/library/endpoints.js'
import { sizes } from '#src/styles/spacing.js'

import { PageControls } from '../page-controls.js'
import { ViewerHeader } from '../viewer-header.js'
import { Filmstrip, FILMSTRIP_HEIGHT } from './filmstrip.js'
import { ImagePager } from './image-pager.js'
import { OverlayBar } from './overlay-bar.js'

// Returns null until the siblings are known. A file that is no longer in the listing stands alone.
function useSiblingIds (file, listing) {
  const siblingListing = listing ?? { source: { type: 'directory', directoryId: file.directoryId }, sortKey: 'name', sortDirection: 'asc' }
  const { data: fileIds, isLoading } = useListFileIdsQuery({ listing: siblingListing, typeGroup: 'image' })
  if (isLoading) return null
  return fileIds?.includes(file.id) ? fileIds : [file.id]
}

function ImageHeader ({ file, index, imageCount }) {
  const { width, height } = useThumbnail(file)
  const details = [
    imageCount > 1 && `${formatNumber(index + 1)} of ${formatNumber(imageCount)}`,
    width && height && `${width}×${height}`,
    formatSize(file.sizeBytes)
  ]
  return <ViewerHeader file={file} subtitle={details.filter(Boolean).join(' · ')} hasDivider={false} />
}

export function ImageViewer ({ file, listing, position }) {
  const navigate = useNavigate()
  const insets = useSafeAreaInsets()
  const fileIds = useSiblingIds(file, listing)
  const { currentData: tiffPageCount } = useGetTiffPageCountQuery({ fileId: file.id }, { skip: file.format !== 'tiff' })
  const [viewport, setViewport] = useState(null)
  const [areBarsVisible, setAreBarsVisible] = useState(true)
  const showBars = useCallback(() => setAreBarsVisible(true), [])

  const index = fileIds?.indexOf(file.id)
  const hasFilmstrip = fileIds?.length > 1
  const showImage = nextIndex => navigate(getViewerPath(fileIds[nextIndex], { listing }), { replace: true })
  const tiffPage = position?.page ?? 1
  const showTiffPage = page => navigate(getViewerPath(file.id, { listing, position: { page } }), { replace: true })
  const cardInsets = {
    paddingTop: insets.top + sizes.header,
    paddingRight: insets.right,
    paddingBottom: insets.bottom + (hasFilmstrip ? FILMSTRIP_HEIGHT : 0),
    paddingLeft: insets.left
  }

  return (
    <Page edges={[]}>
      <StatusBar animated hidden={!areBarsVisible} />
      <View style={styles.stage} onLayout={({ nativeEvent: { layout } }) => setViewport({ width: layout.width, height: layout.height })}>
        {fileIds && viewport?.width > 0 && (
          <ImagePager
            fileIds={fileIds}
            index={index}
            tiffPageIndex={tiffPage - 1}
            viewport={viewport}
            cardInsets={cardInsets}
            onIndexChange={showImage}
            onTap={() => setAreBarsVisible(isVisible => !isVisible)}
            onFailureShown={showBars}
          />
        )}
      </View>
      <OverlayBar edge='top' isVisible={areBarsVisible}>
        <ImageHeader file={file} index={index} imageCount={fileIds?.length} />
      </OverlayBar>
      {viewport && (hasFilmstrip || tiffPageCount > 1) && (
        <OverlayBar edge='bottom' isVisible={areBarsVisible}>
          {tiffPageCount > 1 && <PageControls page={tiffPage} pageCount={tiffPageCount} onPageRequest={showTiffPage} />}
          {hasFilmstrip && (
            <Filmstrip fileIds={fileIds} index={index} width={viewport.width - insets.left - insets.right} onIndexChange={showImage} />
          )}
        </OverlayBar>
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' }
})
