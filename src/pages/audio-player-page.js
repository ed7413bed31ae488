// The full audio player, or the Unsupported card when the opened file cannot be played.

import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { AudioPlayer } from '#src/components/audio/audio-player.js'
import { PlayerScope } from '#src/components/common/player-scope.js'
import { Page } from '#src/components/layout/page.js'
import { UnsupportedCard } from '#src/components/viewer/unsupported-card.js'
import { ViewerHeader } from '#src/components/viewer/viewer-header.js'
import { useGoBack } from '#src/hooks/use-go-back.js'
import { usePage } from '#src/hooks/use-page.js'
import { selectAudio } from '#src/store/audio/slice.js'
import { leaveAudioPlayer } from '#src/store/audio/thunks.js'

export function AudioPlayerPage () {
  const dispatch = useDispatch()
  const goBack = useGoBack()
  const { isFocused } = usePage()
  const audio = useSelector(selectAudio)
  const { file, status } = audio
  const isClosed = file === null

  useEffect(() => {
    if (isClosed) goBack()
  }, [goBack, isClosed])

  useEffect(() => {
    if (isFocused) return () => dispatch(leaveAudioPlayer())
  }, [dispatch, isFocused])

  if (status === 'failed') {
    return (
      <Page>
        <ViewerHeader file={file} />
        <UnsupportedCard file={file} hasFailed />
      </Page>
    )
  }
  return <PlayerScope><Page>{file && <AudioPlayer audio={audio} />}</Page></PlayerScope>
}
