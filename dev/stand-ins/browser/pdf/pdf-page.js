// One page of the PdfView stand-in. It holds a canvas only while it is near the viewport.

import { useEffect, useRef } from 'react'

import { renderPdfPage } from './pdf-document.js'

export const PAGE_SPACING = 8

export function PdfPage ({ pdfDocument, pageNumber, size, zoom, onError }) {
  const frameRef = useRef(null)

  useEffect(() => {
    const frame = frameRef.current
    let isNear = false
    const observer = new IntersectionObserver(async entries => {
      isNear = entries.at(-1).isIntersecting
      if (!isNear) return frame.replaceChildren()
      try {
        const canvas = await renderPdfPage(pdfDocument, { pageNumber, widthPx: frame.clientWidth * Math.max(2, window.devicePixelRatio) })
        canvas.style.cssText = 'position: absolute; width: 100%; height: 100%'
        if (isNear) frame.replaceChildren(canvas)
      } catch (error) {
        if (isNear) onError(error)
      }
    }, { root: frame.parentElement, rootMargin: '100%' })
    observer.observe(frame)
    return () => {
      isNear = false
      observer.disconnect()
    }
  }, [pdfDocument, pageNumber, zoom, onError])

  const style = {
    position: 'relative',
    width: `${zoom * 100}%`,
    aspectRatio: size.width / size.height,
    marginBottom: PAGE_SPACING,
    background: 'white'
  }
  return <div ref={frameRef} data-testid={`pdf-page-${pageNumber}`} style={style} />
}
