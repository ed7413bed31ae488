// Writes the pictures, media and binary documents in ../files. The plain text files there are edited directly.
// Usage, in this directory: npm install && npm run generate

import { chromium } from 'playwright-core'

import { generateAlbum } from './generate-album.mjs'
import { generateOfficeFiles } from './generate-office-files.mjs'
import { generatePdfs } from './generate-pdfs.mjs'
import { generatePictures } from './generate-pictures.mjs'
import { generateVideos } from './generate-videos.mjs'

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium' })
try {
  const page = await browser.newPage({ viewport: { width: 3000, height: 1400 } })
  for (const generate of [generatePictures, generatePdfs, generateOfficeFiles, generateAlbum, generateVideos]) await generate(page)
} finally {
  await browser.close()
}
