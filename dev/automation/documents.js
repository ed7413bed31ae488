// Steps in the document viewer, shared by the Chromium tests, the screenshots and the sample checks.

import { seedFiles } from './files.js'
import { getButton } from './organize.js'
import { getResultRows, searchFor, waitUntilIndexed } from './search.js'
import { openSeededFile } from './viewer.js'

// The conversion worker's page is the other frame, and is hidden.
export const getDocumentFrame = page => page.frameLocator('iframe:not([aria-hidden="true"] *)')

export const getScroller = page => getDocumentFrame(page).locator('.scroller')

export async function waitForDocument (page) {
  await getScroller(page).waitFor({ state: 'attached' })
  await page.getByRole('progressbar', { name: 'Opening' }).waitFor({ state: 'detached' })
  return getDocumentFrame(page)
}

/** Imports the file, opens it and returns its frame. */
export async function openDocument (page, file) {
  await openSeededFile(page, file)
  return waitForDocument(page)
}

/** Imports the file, opens it from the one content match of the query and returns its frame. */
export async function openSearchResult (page, file, query) {
  await seedFiles(page, [file])
  await waitUntilIndexed(page)
  await searchFor(page, query)
  await getResultRows(page, 'content').tap()
  return waitForDocument(page)
}

export async function findInDocument (page, query) {
  await getButton(page, 'Find in document').tap()
  await page.getByLabel('Text to find').fill(query)
}

export function scrollDocumentToEnd (page) {
  return getScroller(page).evaluate(scroller => { scroller.scrollTop = scroller.scrollHeight })
}

export function isInViewport (locator) {
  return locator.evaluate(element => {
    const { top, bottom, left, right } = element.getBoundingClientRect()
    return bottom > 0 && top < window.innerHeight && right > 0 && left < window.innerWidth
  })
}
