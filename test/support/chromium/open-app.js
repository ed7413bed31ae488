// Opens the app for a test. A console error or a request to another host fails that test.

import { launchBrowser, openPreview } from '#dev/automation/browser.js'

// Gestures and playback run in real time, which a stalled machine can upset. The first failure is still logged.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true })

const sessions = []
let browser

afterEach(async () => {
  const endedSessions = sessions.splice(0)
  const problems = endedSessions.flatMap(session => session.problems)
  await Promise.all(endedSessions.map(({ page }) => page.context().close()))
  expect(problems).toEqual([])
})

afterAll(() => browser?.close())

/** Takes the options of openPreview. Returns { page, problems }. */
export async function openApp (options) {
  browser ??= await launchBrowser()
  const session = await openPreview(browser, { url: process.env.PREVIEW_URL, ...options })
  sessions.push(session)
  return session
}
