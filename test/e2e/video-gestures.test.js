import { browseTo, getButton } from '#dev/automation/organize.js'
import { performTouch } from '#dev/automation/touch.js'
import { getVideoElement, getVideoTimeMs, pauseAt, tapButton } from '#dev/automation/video.js'
import { openApp } from '#test/support/chromium/open-app.js'
import { EPISODE_1 } from '#test/support/chromium/video.js'

const LANDSCAPE = { width: 844, height: 390 }
const LEFT_POINT = { x: 140, y: 220 }
const RIGHT_POINT = { x: 700, y: 220 }

async function openPausedEpisode () {
  const { page } = await openApp({ library: 'sample' })
  await browseTo(page, 'Films', EPISODE_1)
  await pauseAt(page, 5000)
  await page.setViewportSize(LANDSCAPE)
  await getButton(page, 'Lock controls').waitFor()
  return page
}

// Sent without waiting for each other, so that a slow machine cannot stretch the gap between the taps.
async function doubleTap (page, point) {
  const session = await page.context().newCDPSession(page)
  const events = [{ type: 'touchStart', touchPoints: [point] }, { type: 'touchEnd', touchPoints: [] }]
  await Promise.all([...events, ...events].map(event => session.send('Input.dispatchTouchEvent', event)))
}

const getScreenState = page => page.evaluate(() => window.sheaf.platform.screenControls.getState())

test('rotating keeps the position', async () => {
  expect(await getVideoTimeMs(await openPausedEpisode())).toBeCloseTo(5000, -3)
})

test('a double tap on the right skips 10 s', async () => {
  const page = await openPausedEpisode()
  const startMs = await getVideoTimeMs(page)
  await doubleTap(page, RIGHT_POINT)
  await page.waitForFunction(minSeconds => document.querySelector('video[data-testid="media-view"]').currentTime > minSeconds, startMs / 1000 + 1)
  expect(await getVideoTimeMs(page) - startMs).toBeCloseTo(10_000, -2)
})

test('holding plays at 2x until the finger lifts', async () => {
  const page = await openPausedEpisode()
  await tapButton(page, 'Play')
  await getVideoElement(page).evaluate(video => {
    window.playbackRates = []
    video.addEventListener('ratechange', () => window.playbackRates.push(video.playbackRate))
  })
  await performTouch(page, { from: RIGHT_POINT, holdMs: 2000 })
  await page.waitForFunction(() => window.playbackRates.at(-1) === 1)
  expect(await page.evaluate(() => [...new Set(window.playbackRates)])).toEqual([2, 1])
})

test('a swipe up on the right raises the volume', async () => {
  const page = await openPausedEpisode()
  await performTouch(page, { from: RIGHT_POINT, dy: -120 })
  expect((await getScreenState(page)).volume).toBeGreaterThan(0.7)
})

test('a swipe down on the left dims the screen until the player closes', async () => {
  const page = await openPausedEpisode()
  await performTouch(page, { from: LEFT_POINT, dy: 120 })
  expect((await getScreenState(page)).brightness).toBeLessThan(0.3)
  await tapButton(page, 'Back')
  await getVideoElement(page).waitFor({ state: 'detached' })
  expect((await getScreenState(page)).brightness).toBeNull()
})

test('locked controls ignore a swipe', async () => {
  const page = await openPausedEpisode()
  await tapButton(page, 'Lock controls')
  await performTouch(page, { from: RIGHT_POINT, dy: -120 })
  expect((await getScreenState(page)).volume).toBe(0.5)
})

test('the controls hide during playback and return on a tap', async () => {
  const page = await openPausedEpisode()
  await tapButton(page, 'Play')
  await getButton(page, 'Pause').waitFor({ state: 'detached' })
  await page.touchscreen.tap(LEFT_POINT.x, LEFT_POINT.y)
  await tapButton(page, 'Pause')
  expect(await getButton(page, 'Play').isVisible()).toBe(true)
})

test('fill covers the screen with the picture', async () => {
  const page = await openPausedEpisode()
  await tapButton(page, 'Fill screen')
  expect(await getVideoElement(page).evaluate(video => video.style.objectFit)).toBe('cover')
})
