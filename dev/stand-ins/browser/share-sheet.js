// The preview's share sheet: each shared file becomes a browser download.

import { createFakeShareSheet } from '../share-sheet.js'

const OBJECT_URL_LIFETIME_MS = 60_000

function downloadFile ({ name, bytes }) {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([bytes]))
  link.download = name
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS)
}

export function createBrowserShareSheet ({ fileSystem }) {
  return createFakeShareSheet({ fileSystem, onShare: files => files.forEach(downloadFile) })
}
