// Real touch input, through the DevTools protocol.

const MOVE_STEP_COUNT = 12
const MOVE_INTERVAL_MS = 16
const LONG_PRESS_MS = 900
// Chromium takes a tap that closely follows a swipe as stopping its fling, and sends no click.
const FLING_DURATION_MS = 700

async function getCenter (locator) {
  await locator.scrollIntoViewIfNeeded()
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

/** Puts a finger down at `from`, holds it for `holdMs`, moves it by (dx, dy) and lifts it. */
export async function performTouch (page, { from, dx = 0, dy = 0, holdMs = 0 }) {
  const session = await page.context().newCDPSession(page)
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] })
  await page.waitForTimeout(holdMs)
  const stepCount = dx === 0 && dy === 0 ? 0 : MOVE_STEP_COUNT
  for (let step = 1; step <= stepCount; step++) {
    const touchPoints = [{ x: from.x + dx * step / stepCount, y: from.y + dy * step / stepCount }]
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints })
    await page.waitForTimeout(MOVE_INTERVAL_MS)
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  await session.detach()
  if (stepCount > 0) await page.waitForTimeout(FLING_DURATION_MS)
}

export async function swipe (locator, { dx, dy }) {
  await performTouch(locator.page(), { from: await getCenter(locator), dx, dy })
}

export async function longPress (locator) {
  await performTouch(locator.page(), { from: await getCenter(locator), holdMs: LONG_PRESS_MS })
}

export async function drag (locator, { dx, dy }) {
  await performTouch(locator.page(), { from: await getCenter(locator), dx, dy, holdMs: LONG_PRESS_MS })
}
