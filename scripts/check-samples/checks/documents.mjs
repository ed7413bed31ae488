// Each document sample opens, with its password if it has one, and shows its expected text, slides, sheets or pages.

import assert from 'node:assert/strict'

import { waitForDocument } from '#dev/automation/documents.js'
import { getButton } from '#dev/automation/organize.js'
import { openSeededFile, submitPassword } from '#dev/automation/viewer.js'
import { formatCount } from '#src/core/formats/format-values.js'

import { expectDocumentText } from '../expect-document-text.mjs'

function hasInk (canvas) {
  return canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data.some(value => value < 128)
}

// The PDF viewer shows pictures of pages; the search-content check covers their text.
async function checkPdf (page, expected) {
  await page.getByText(`Page 1 of ${expected.page_count}`).waitFor()
  assert.ok(await page.getByTestId('pdf-page-1').locator('canvas').evaluate(hasInk), 'page 1 is blank')
}

async function checkDocument (page, expected) {
  await getButton(page, 'Find in document').waitFor()
  await waitForDocument(page)
  if (expected.slide_count) await page.getByText(new RegExp(`^${formatCount(expected.slide_count, 'slide')} ·`)).waitFor()
  if (expected.sheet_names?.length > 1) assert.deepEqual(await page.getByRole('tab').allTextContents(), expected.sheet_names)
  await expectDocumentText(page, expected.expected_text)
}

export function listCases ({ readSamples }) {
  return readSamples('documents').map(({ name, path, expected }) => ({
    name,
    async run ({ openApp }) {
      const { page } = await openApp()
      const [file] = await openSeededFile(page, { path })
      if (expected.password) await submitPassword(page, expected.password)
      await (file.format === 'pdf' ? checkPdf : checkDocument)(page, expected)
    }
  }))
}
