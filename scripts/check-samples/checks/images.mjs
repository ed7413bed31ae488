// Imports each image, opens it, and compares what is displayed and stored with the manifest.

import assert from 'node:assert/strict'

import { openSeededFile, readImage, waitForImage } from '#dev/automation/viewer.js'

const formatDimensions = ({ width, height }) => `${width}x${height}`
const formatAspectRatio = ({ width, height }) => (width / height).toFixed(2)
const getArea = ({ width, height }) => width * height

function parseDimensions (text) {
  const [width, height] = text.split('x').map(Number)
  return { width, height }
}

// A RAW file's dimensions are those of its sensor image, unless the preview is larger.
function getExpectedDimensions (expected) {
  const sourceSize = parseDimensions(expected.display_size ?? expected.stored_size)
  const displayedSize = expected.largest_preview ? parseDimensions(expected.largest_preview.size) : sourceSize
  return { displayedSize, storedSize: getArea(sourceSize) > getArea(displayedSize) ? sourceSize : displayedSize }
}

async function checkImage ({ name, path, expected }, { openApp }) {
  const { page } = await openApp()
  const [file] = await openSeededFile(page, { path })
  assert.equal(file.typeGroup, 'image')
  if (expected.type === 'HEIC') {
    assert.equal(file.format, 'heic')
    await page.getByRole('heading', { name: "Can't preview this file." }).waitFor()
    return { skipReason: 'Chromium has no HEIC decoder; the phone decodes it natively' }
  }

  const { displayedSize, storedSize } = getExpectedDimensions(expected)
  const image = await readImage(await waitForImage(page, name))
  // An SVG is rasterized at a fixed size, so only its shape is comparable.
  const formatSize = expected.type === 'SVG' ? formatAspectRatio : formatDimensions
  assert.equal(formatSize(image), formatSize(displayedSize))

  await page.locator('[data-testid="file-thumbnail"] img').waitFor({ state: 'attached' })
  const [storedFile] = await page.evaluate(name => window.sheaf.findFiles(name), name)
  assert.equal(formatDimensions(storedFile), formatDimensions(storedSize))

  if (expected.type === 'TIFF' && expected.frame_count > 1) await page.getByText(`Page 1 of ${expected.frame_count}`).waitFor()
}

export function listCases ({ readSamples }) {
  return readSamples('images').map(sample => ({ name: sample.name, run: context => checkImage(sample, context) }))
}
