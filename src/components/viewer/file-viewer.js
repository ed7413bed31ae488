// Chooses the renderer of a file, and replaces it with the Unsupported card when it fails.

import { useCallback, useState } from 'react'

import { PlayerScope } from '#src/components/common/player-scope.js'
import { VideoViewer } from '#src/components/video/video-viewer.js'

import { ArchiveViewer, AudioRedirect } from './delegating-viewers.js'
import { DocumentViewer } from './document/document-viewer.js'
import { ImageViewer } from './image/image-viewer.js'
import { PdfViewer } from './pdf-viewer.js'
import { RendererBoundary } from './renderer-boundary.js'
import { UnsupportedViewer } from './unsupported-viewer.js'

// The gallery and the video player stay mounted from one file to the next.
function renderFile (props) {
  const { id, format, typeGroup } = props.file
  if (typeGroup === 'image') return <PlayerScope><ImageViewer {...props} /></PlayerScope>
  if (typeGroup === 'video') return <VideoViewer {...props} />
  if (typeGroup === 'audio') return <AudioRedirect key={id} {...props} />
  if (format === 'zip') return <ArchiveViewer key={id} {...props} />
  if (format === 'pdf') return <PdfViewer key={id} {...props} />
  if (['document', 'text', 'code'].includes(typeGroup)) return <DocumentViewer key={`${id}:${format}`} {...props} />
  return <UnsupportedViewer file={props.file} />
}

export function FileViewer ({ file, ...viewState }) {
  // A rename that changes the format resets the failure.
  const attemptKey = `${file.id}:${file.format}`
  const [failure, setFailure] = useState(null)
  const onFailure = useCallback(error => setFailure({ attemptKey, error }), [attemptKey])

  if (failure?.attemptKey === attemptKey) return <UnsupportedViewer file={file} hasFailed error={failure.error} />
  return <RendererBoundary onFailure={onFailure}>{renderFile({ file, onFailure, ...viewState })}</RendererBoundary>
}
