// Steps in the video player, shared by the Chromium tests and the screenshots.

import { getButton } from './organize.js'

export const getVideoElement = page => page.getByTestId('media-view')

export const getVideoTimeMs = page => getVideoElement(page).evaluate(video => video.currentTime * 1000)

/** `name` is a string or a RegExp. */
export const tapButton = (page, name) => getButton(page, name).tap()

export const waitForPlayback = page => page.waitForFunction(() => {
  const video = document.querySelector('[data-testid="media-view"]')
  return video?.currentTime > 0 && !video.paused
})

/** Pauses a playing video, and taps the timeline at `positionMs`. */
export async function pauseAt (page, positionMs) {
  await waitForPlayback(page)
  const pauseButton = getButton(page, 'Pause')
  // In full screen the controls may have hidden themselves already.
  if (!await pauseButton.isVisible()) await page.getByTestId('video-surface').tap({ position: { x: 100, y: 150 } })
  await pauseButton.tap()
  await seekTo(page, positionMs)
}

export async function seekTo (page, positionMs) {
  const timeline = page.getByRole('slider', { name: 'Playback position' })
  const { width, height } = await timeline.boundingBox()
  const durationMs = await getVideoElement(page).evaluate(video => video.duration * 1000)
  await timeline.tap({ position: { x: width * positionMs / durationMs, y: height / 2 } })
}

/** The track sheet has no scrim, and closes on a tap on the picture above or beside it. */
export async function closeTrackSheet (page) {
  await page.getByTestId('scrim').tap({ position: { x: 100, y: 150 } })
  await page.getByRole('dialog').waitFor({ state: 'detached' })
}
