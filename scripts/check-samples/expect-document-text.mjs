// Asserts that the open document shows a text, by the viewer's own find.

import assert from 'node:assert/strict'

import { findInDocument, getDocumentFrame, isInViewport } from '#dev/automation/documents.js'

export async function expectDocumentText (page, expectedText) {
  await findInDocument(page, expectedText)
  const result = await page.getByText(/^(No matches|[\d,]+ of [\d,]+)$/).textContent()
  assert.notEqual(result, 'No matches', `the document does not show "${expectedText}"`)
  assert.ok(await isInViewport(getDocumentFrame(page).locator('mark.current').first()), 'the match is outside the viewport')
}
