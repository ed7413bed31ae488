// Audio and zip files have their own screens. These take over when the viewer route is opened with one of them.

import { useEffect, useEffectEvent } from 'react'
import { useNavigate } from 'react-router-native'

import { ArchiveSheet } from '#src/components/archive/archive-sheet.js'
import { Page } from '#src/components/layout/page.js'
import { PLAYER_PATH } from '#src/hooks/route-paths.js'
import { useGoBack } from '#src/hooks/use-go-back.js'

import { ViewerHeader } from './viewer-header.js'

export function AudioRedirect ({ file, listing }) {
  const navigate = useNavigate()
  const openPlayer = useEffectEvent(() => {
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
