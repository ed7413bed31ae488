// Audio and zip files have their own screens. These take over when the viewer route is opened with one of them.

import { useEffect, useEffectEvent } from 'react'
import { useDispatch } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { ArchiveSheet } from '#src/components/archive/archive-sheet.js'
import { Page } from '#src/components/layout/page.js'
import { PLAYER_PATH } from '#src/hooks/route-paths.js'
import { useGoBack } from '#src/hooks/use-go-back.js'
import { playAudio } from '#src/store/audio/thunks.js'

import { ViewerHeader } from './viewer-header.js'

export function AudioRedirect ({ file, listing }) {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const openPlayer = useEffectEvent(() => {
    dispatch(playAudio({ file, listing }))
    navigate(PLAYER_PATH, { replace: true })
  })
  useEffect(() => { openPlayer() }, [])
  return <Page />
}

export function ArchiveViewer ({ file }) {
  const goBack = useGoBack()
  return (
    <Page>
      <ViewerHeader file={file} />
      <ArchiveSheet file={file} isOpen onClose={goBack} />
    </Page>
  )
}
