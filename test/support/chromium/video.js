// The sample episodes, and reading what the video player shows.

export const FILMS_DIRECTORY = 'dev/sample-library/files/Films'
export const EPISODE_1 = 'Northern Light S01E01.mkv'
export const EPISODE_2 = 'Northern Light S01E02.mkv'

/** Waits until the app draws `text` during playback, and returns the video's time in that frame. */
export async function getCueStartMs (page, text) {
  const handle = await page.waitForFunction(expectedText => {
    const isShown = [...document.querySelectorAll('[data-testid="subtitle-cue"]')].some(cue => cue.textContent === expectedText)
    return isShown && document.querySelector('[data-testid="media-view"]').currentTime * 1000
  }, text)
  return handle.jsonValue()
}

export const waitForCue = (page, text) => page.getByTestId('subtitle-cue').getByText(text).waitFor()

export const waitForNoCue = page => page.getByTestId('subtitle-cue').waitFor({ state: 'detached' })

/** `trackType` is 'audio' or 'text', and `trackId` the engine's id. */
export const waitForEngineTrack = (page, trackType, trackId) => page.locator(`video[data-${trackType}-track-id="${trackId}"]`).waitFor()
