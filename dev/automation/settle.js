// Waits until a screen is ready to be captured.

const TRANSITION_DELAY_MS = 600
const POLL_INTERVAL_MS = 300
// A loading scene stalls the decoder on purpose, so its thumbnails never finish.
const MAX_POLL_COUNT = 30

const hasLoadedImages = () => window.sheaf.platform.thumbnailer.getActiveCount() === 0 && [...document.images].every(image => image.complete)

/** Resolves when transitions have ended and thumbnails are drawn. A finished thumbnail can start the next, hence two idle polls. */
export async function waitUntilSettled (page) {
  await page.waitForTimeout(TRANSITION_DELAY_MS)
  for (let pollCount = 0, idleCount = 0; idleCount < 2 && pollCount < MAX_POLL_COUNT; pollCount++) {
    idleCount = await page.evaluate(hasLoadedImages) ? idleCount + 1 : 0
    await page.waitForTimeout(POLL_INTERVAL_MS)
  }
}
