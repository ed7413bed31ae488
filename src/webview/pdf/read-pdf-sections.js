// The text of each page of a PDF.

import { fromBase64 } from '@exodus/bytes/base64.js'
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs'
import * as pdfjsWorker from 'pdfjs-dist/legacy/build/pdf.worker.mjs'

import { createPasswordRequiredError } from '../office/encryption-errors.js'
import { joinTextItems } from './join-text-items.js'

// This code already runs in a Worker, so pdf.js must not start another.
globalThis.pdfjsWorker = pdfjsWorker

class BundledCMapReaderFactory {
  async fetch ({ name }) {
    const { CHARACTER_MAPS } = await import('./character-maps.mjs')
    return { cMapData: fromBase64(CHARACTER_MAPS[name]), isCompressed: true }
  }
}

export async function * readPdfSections (bytes) {
  const loadingTask = getDocument({
    // pdf.js detaches the buffer that it is given.
    data: new Uint8Array(bytes),
    CMapReaderFactory: BundledCMapReaderFactory,
    useWorkerFetch: false,
    isEvalSupported: false,
    disableFontFace: true,
    verbosity: VerbosityLevel.ERRORS
  })
  try {
    const pdf = await loadingTask.promise
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber)
      // pdf.js would expand an Arabic ligature before it reorders the line, and so reverse the ligature's letters.
      const { items } = await page.getTextContent({ disableNormalization: true })
      yield { text: joinTextItems(items), position: { page: pageNumber } }
      page.cleanup()
    }
  } catch (error) {
    throw error.name === 'PasswordException' ? createPasswordRequiredError('readPdfSections') : error
  } finally {
    await loadingTask.destroy()
  }
}
