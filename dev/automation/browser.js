// Opens the preview in Chromium as a phone with a touch screen.

import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { chromium } from 'playwright-core'

// The headless shell comes first because it opens a page about three times as fast.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
const ACTION_TIMEOUT_MS = 45_000

const PHONE_VIEWPORT = { width: 390, height: 844 }

function findChromium () {
  const candidates = EXECUTABLE_NAMES.flatMap(name => process.env.PATH.split(delimiter).map(directory => join(directory, name)))
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(path => existsSync(path))
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.')
  return executablePath
}

export function launchBrowser () {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--autoplay-policy=no-user-gesture-required', '--mute-audio']
  })
}

/**
 * Returns { page, problems }. `problems` collects console errors, uncaught errors and requests to other hosts.
 * `beforeLaunch` is [pageFunction, argument]: pageFunction(controls, argument) runs before the app opens its library.
 */
export async function openPreview (browser, { url, library = 'empty', os = 'ios', route = '/inbox', beforeLaunch, ...contextOptions }) {
  const context = await browser.newContext({ viewport: PHONE_VIEWPORT, hasTouch: true, isMobile: true, ...contextOptions })
  context.setDefaultTimeout(ACTION_TIMEOUT_MS)
  const page = await context.newPage()

  const problems = []
  page.on('pageerror', error => problems.push(`uncaught: ${error.stack}`))
  page.on('console', message => message.type() === 'error' && problems.push(`console: ${message.text()}`))
  context.on('request', request => {
    if (/^(https?|wss?):\/\/(?!127\.0\.0\.1[:/])/.test(request.url())) problems.push(`request: ${request.url()}`)
  })

  if (beforeLaunch) {
    const [pageFunction, argument] = beforeLaunch
    await page.addInitScript(`window.beforeSheafLaunch = controls => (${pageFunction})(controls, ${JSON.stringify(argument)})`)
  }
  await page.goto(`${url}/?${new URLSearchParams({ library, os, route, frame: 'off' })}`)
  await page.waitForFunction('window.sheaf?.isOpen()').catch(error => {
    throw new Error(`the preview did not start: ${problems.join('\n')}`, { cause: error })
  })
  return { page, problems }
}
