// Opens and draws PDF documents with pdf.js, for the PdfView and thumbnailer stand-ins.

import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url'

// pdf.js needs these for fonts that a document does not embed. The preview serves them itself.
const RESOURCE_URLS = import.meta.glob(
  '../../../../node_modules/pdfjs-dist/{cmaps/*.bcmap,standard_fonts/*.{pfb,ttf}}',
  { query: '?url&no-inline', import: 'default', eager: true, exhaustive: true }
)

async function fetchResource (fileName) {
  const [, url] = Object.entries(RESOURCE_URLS).find(([path]) => path.endsWith(`/${fileName}`))
  const response = await fetch(url)
  return new Uint8Array(await response.arrayBuffer())
}

class CMapReaderFactory {
  async fetch ({ name }) {
    return { cMapData: await fetchResource(`${name}.bcmap`), isCompressed: true }
  }
}

class StandardFontDataFactory {
  fetch ({ filename }) {
    return fetchResource(filename)
  }
}

export async function openPdfDocument (bytes, password) {
  const { getDocument, GlobalWorkerOptions, VerbosityLevel } = await import('pdfjs-dist')
  GlobalWorkerOptions.workerSrc = workerUrl
  const loadingTask = getDocument({
    // pdf.js transfers the buffer to its worker, which would empty the file system's copy.
    data: bytes.slice(),
    password,
    CMapReaderFactory,
    StandardFontDataFactory,
    useWorkerFetch: false,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS
  })
  try {
    return await loadingTask.promise
  } catch (error) {
    await loadingTask.destroy()
    throw error
  }
}

export async function renderPdfPage (pdfDocument, { pageNumber, widthPx }) {
  const page = await pdfDocument.getPage(pageNumber)
  const viewport = page.getViewport({ scale: widthPx / page.getViewport({ scale: 1 }).width })
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height })
  await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise
  return canvas
}

export async function getPdfPageSizes (pdfDocument) {
  const pages = await Promise.all(Array.from({ length: pdfDocument.numPages }, (_, index) => pdfDocument.getPage(index + 1)))
  return pages.map(page => page.getViewport({ scale: 1 }))
}
