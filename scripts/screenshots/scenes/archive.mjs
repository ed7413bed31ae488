// The archive sheet in each of its states.

import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js'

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
  await page.getByText(/unpacked$|damaged|be skipped$|^Empty archive$/).first().waitFor()
}

async function openLoadingArchive (page) {
  await seedFiles(page, [{ name: ARCHIVE_NAME, content: buildZip(ENTRIES) }])
  await page.evaluate(() => { window.sheaf.platform.conversionWorker.run = () => new Promise(() => {}) })
  await getRow(page, ARCHIVE_NAME).tap()
  await getButton(page, 'Close').last().waitFor()
}

async function submitWrongPassword (page) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { password: 'open sesame', useWebWorkers: false })
  await writer.add('contract.pdf', new TextReader('secret'))
  await openArchive(await writer.close())(page)
  await getButton(page, 'Extract here').tap()
  await page.getByRole('textbox', { name: 'Password' }).fill('wrong')
  await getButton(page, 'Extract').tap()
  await page.getByText('Incorrect password.').waitFor()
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
  { name: 'loading', arrange: openLoadingArchive },
  { name: 'entries', arrange: openArchive(buildZip(ENTRIES)) },
  { name: 'extracting', arrange: extractAfter(holdExtraction) },
  { name: 'no-space', arrange: extractAfter(() => window.sheaf.controls.setDiskFull(true)) },
  { name: 'wrong-password', arrange: submitWrongPassword },
  { name: 'unsupported-method', arrange: openArchive(buildZip([{ name: 'footage.mov', method: 9 }])) },
  { name: 'empty', arrange: openArchive(buildZip([])) },
  { name: 'damaged', arrange: openArchive('not a zip file') }
]
