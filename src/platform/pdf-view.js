// Displays a PDF through react-native-pdf. Each new pageRequest object ({ page }, 1-based) scrolls to its page.
// path, password, initialPage and backgroundColor are read at mount; remount with a new key to change them.

import { useEffect, useRef, useState } from 'react'
import { Platform } from 'react-native'
import Pdf from 'react-native-pdf'

import { encodePath, toFileUrl } from './file-url.js'

const FIT_WIDTH = 0
const MAX_SCALE = 6
const PAGE_SPACING = 8

// Without this the library shows "0.00%" for one frame.
const renderNothing = () => null

function createDocumentProps ({ path, password, initialPage, backgroundColor }) {
  return {
    // The library percent-decodes the path in JavaScript, and a second time on iOS.
    source: { uri: toFileUrl(Platform.OS === 'ios' ? encodePath(path) : path) },
    password,
    page: initialPage,
    style: { flex: 1, backgroundColor }
  }
}

export function PdfView ({ pageRequest, onLoad, onPageChange, onPasswordRequired, onError, ...props }) {
  const pdfRef = useRef(null)
  // Any change of a native prop reloads the document on both systems.
  const [documentProps] = useState(() => createDocumentProps(props))
  const [mountPageRequest] = useState(pageRequest)

  useEffect(() => {
    if (pageRequest !== mountPageRequest) pdfRef.current.setPage(pageRequest.page)
  }, [pageRequest, mountPageRequest])

  // A missing and an incorrect password produce the same message.
  const handleError = error => error.message.includes('Password required') ? onPasswordRequired() : onError(error)

  return (
    <Pdf
      {...documentProps}
      ref={pdfRef}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      spacing={PAGE_SPACING}
      enableDoubleTapZoom
      trustAllCerts={false}
      renderActivityIndicator={renderNothing}
      onLoadComplete={pageCount => onLoad({ pageCount })}
      onPageChanged={page => onPageChange(page)}
      onError={handleError}
    />
  )
}
