// PdfView on pdf.js. As on the phone, path, password, initialPage and backgroundColor are read at mount only.

import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react'

import { getPdfPageSizes, openPdfDocument } from './pdf/pdf-document.js'
import { PdfPage } from './pdf/pdf-page.js'

const DOUBLE_TAP_ZOOM = 2

function scrollToPage (scroller, page) {
  scroller.scrollTop = scroller.children[Math.min(page, scroller.children.length) - 1].offsetTop
}

// The probe line moves from the top edge to the bottom edge over the last screen, so that the last page is reachable.
function findCurrentPage ({ children, scrollTop, scrollHeight, clientHeight }) {
  const remainingHeight = scrollHeight - clientHeight - scrollTop
  const probeTop = scrollTop + Math.max(clientHeight / 4, Math.min(scrollTop, clientHeight - remainingHeight * 4))
  return [...children].findLastIndex(frame => frame.offsetTop <= probeTop) + 1
}

export function createPdfView ({ fileSystem }) {
  async function loadPdf ({ path, password }) {
    const pdfDocument = await openPdfDocument(fileSystem.getBytes(path), password)
    return { pdfDocument, pageSizes: await getPdfPageSizes(pdfDocument) }
  }

  return function PdfView ({ pageRequest, onLoad, onPageChange, onPasswordRequired, onError, ...props }) {
    const scrollerRef = useRef(null)
    const [mountProps] = useState(props)
    const [pdf, setPdf] = useState(null)
    const [zoom, setZoom] = useState(1)
    const [error, setError] = useState(null)

    const reportError = useEffectEvent(() => error.name === 'PasswordException' ? onPasswordRequired() : onError(error))
    const reportLoad = useEffectEvent(() => {
      onLoad({ pageCount: pdf.pageSizes.length })
      onPageChange(Math.min(mountProps.initialPage, pdf.pageSizes.length))
    })

    useEffect(() => {
      const loading = loadPdf(mountProps)
      const settled = loading.then(loadedPdf => {
        setPdf(loadedPdf)
        return loadedPdf
      }, setError)
      return () => {
        settled.then(loadedPdf => loadedPdf?.pdfDocument.destroy())
      }
    }, [mountProps])

    useEffect(() => {
      if (error) reportError()
    }, [error])

    useLayoutEffect(() => {
      if (!pdf) return
      scrollToPage(scrollerRef.current, mountProps.initialPage)
      reportLoad()
    }, [pdf, mountProps])

    useEffect(() => {
      if (pageRequest && scrollerRef.current.hasChildNodes()) scrollToPage(scrollerRef.current, pageRequest.page)
    }, [pageRequest])

    function toggleZoom ({ currentTarget: scroller }) {
      const page = findCurrentPage(scroller)
      setZoom(zoom === 1 ? DOUBLE_TAP_ZOOM : 1)
      requestAnimationFrame(() => scrollToPage(scroller, page))
    }

    return (
      <div
        ref={scrollerRef}
        data-testid='pdf-scroller'
        style={{ position: 'absolute', inset: 0, overflow: 'auto', background: mountProps.backgroundColor }}
        onScroll={({ currentTarget }) => onPageChange(findCurrentPage(currentTarget))}
        onDoubleClick={toggleZoom}
      >
        {pdf?.pageSizes.map((size, index) => (
          <PdfPage key={index} pdfDocument={pdf.pdfDocument} pageNumber={index + 1} size={size} zoom={zoom} onError={setError} />
        ))}
      </div>
    )
  }
}
