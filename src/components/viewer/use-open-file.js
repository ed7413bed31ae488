// Returns openFile(file, { listing, position, term }), which opens a file wherever its type belongs.

import { useCallback } from 'react'
import { useDispatch } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { ArchiveSheet } from '#src/components/archive/archive-sheet.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { getViewerPath, PLAYER_PATH } from '#src/hooks/route-paths.js'
import { playAudio } from '#src/store/audio/thunks.js'

export function useOpenFile () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { present } = useOverlays()

  return useCallback((file, { listing, position, term } = {}) => {
    if (file.format === 'zip') {
      present(({ isOpen, close }) => <ArchiveSheet file={file} isOpen={isOpen} onClose={close} />)
    } else if (file.typeGroup === 'audio') {
      dispatch(playAudio({ file, listing }))
      navigate(PLAYER_PATH)
    } else {
      navigate(getViewerPath(file.id, { listing, position, term }))
    }
  }, [dispatch, navigate, present])
}
