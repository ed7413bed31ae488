// Fills the stage for a video file that has sound but no picture, with its cover art or the drawn record.

import { skipToken } from '@reduxjs/toolkit/query'
import { useEffect, useState } from 'react'
import { View } from 'react-native'

import { CoverArt } from '#src/components/audio/cover-art.js'
import { Text } from '#src/components/common/text.js'
import { useGetCoverArtPathQuery } from '#src/store/video/endpoints.js'
import { createStyles } from '#src/styles/create-styles.js'
import { spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

const COVER_FRACTION = 0.62
// libVLC can report the picture's size a moment after the sound has started.
const VIDEO_SIZE_TIMEOUT_MS = 1000

export function AudioOnlyNotice ({ file, stageSize, hasCaption }) {
  const styles = useStyles()
  const [isVisible, setIsVisible] = useState(false)
  const { data: coverArtPath, isLoading } = useGetCoverArtPathQuery(isVisible ? { file } : skipToken)

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), VIDEO_SIZE_TIMEOUT_MS)
    return () => clearTimeout(timeoutId)
  }, [])

  if (!isVisible) return null
  const coverSize = Math.round(Math.min(stageSize.width, stageSize.height) * COVER_FRACTION)
  return (
    <View style={[styles.notice, stageSize]}>
      <CoverArt path={coverArtPath} isVault={file.isVault} isLoading={isLoading} size={coverSize} />
      {hasCaption && <Text variant='label' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={[styles.caption, { marginTop: coverSize / 2 + spacing.sm }]}>Audio only</Text>}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  notice: { position: 'absolute', alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceSunken, pointerEvents: 'none' },
  caption: { position: 'absolute', top: '50%' }
}))
