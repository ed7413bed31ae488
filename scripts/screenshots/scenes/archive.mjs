// The archive sheet in each of its states.

import { seedFiles } from '#dev/automation/files.js'
import { getButton, getRow } from '#dev/automation/organize.js'
import { buildZip } from '#test/support/build-zip.js'

const ARCHIVE_NAME = 'press-kit-2027.zip'
const ENTRIES = [
  { name: 'logo/mark.svg', declaredSize: 6_000 },
  { name: 'logo/mark@3x.png', declaredSize: 212_000 },
  { name: 'guide/Brand book.pdf', declaredSize: 48_000_000 },
  { name: 'motion/intro.mov', declaredSize: 71_300_000 },
  { name: '../evil.txt' },
  { name: 'print/2027/spring/北欧の光/A very long name for the poster, final revision.tiff', declaredSize: 11_000_000 }
]

const openArchive = content => async page => {
  await seedFiles(page, [{ name: ARCHIVE_NAME, content }])
  await getRow(page, ARCHIVE_NAME).tap()
  await page.getByText(/unpacked$|damaged/).waitFor()
}

const extractAfter = pageFunction => async page => {
  await openArchive(buildZip(ENTRIES))(page)
  await page.evaluate(pageFunction)
  await getButton(page, 'Extract here').tap()
}

function holdExtraction () {
  window.sheaf.platform.archiver.extract = ({ onProgress }) => new Promise(() => onProgress(0.6))
}

export const scenes = [
  { name: 'entries', arrange: openArchive(buildZip(ENTRIES)) },
  { name: 'extracting', arrange: extractAfter(holdExtraction) },
  { name: 'no-space', arrange: extractAfter(() => window.sheaf.controls.setDiskFull(true)) },
  { name: 'unsupported-method', arrange: openArchive(buildZip([{ name: 'footage.mov', method: 9 }])) },
  { name: 'empty', arrange: openArchive(buildZip([])) },
  { name: 'damaged', arrange: openArchive('not a zip file') }
]
