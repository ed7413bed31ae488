// Waits until a screen is ready to be captured.

const TRANSITION_DELAY_MS = 600
const IDLE_DELAY_MS = 300

const hasLoadedImages = () => window.sheaf.platform.thumbnailer.getActiveCount() === 0 && [...document.images].every(image => image.complete)

/** Resolves when transitions have ended and thumbnails are drawn. A finished thumbnail can start the next, hence the second check. */
export async function waitUntilSettled (page) {
  await page.waitForTimeout(TRANSITION_DELAY_MS)
  do {
    await page.waitForFunction(hasLoadedImages)
    await page.waitForTimeout(IDLE_DELAY_MS)
  } while (!await page.evaluate(hasLoadedImages))
}
