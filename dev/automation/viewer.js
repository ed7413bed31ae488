// Steps in the image and PDF viewers, shared by the Chromium tests, the screenshots and the sample checks.

import { seedFiles } from './files.js'
import { getRow } from './organize.js'

const PINCH_STEP_COUNT = 10

/** Imports the files into Inbox and opens the first. Returns their records. */
export async function openSeededFile (page, ...files) {
  const records = await seedFiles(page, files)
  await getRow(page, records[0].name).tap()
  return records
}

/** Waits until the named image is the current one, is loaded and has stopped moving. */
export async function waitForImage (page, name) {
  const image = page.getByRole('img', { name, exact: true }).and(page.locator('[aria-busy="false"]'))
  await image.hover({ trial: true })
  return image
}

/** The intrinsic size of a loaded image, and its [red, green, blue] at each point, given as fractions of the size. */
export function readImage (image, points = []) {
  return image.locator('img').last().evaluate((element, points) => {
    const { naturalWidth: width, naturalHeight: height } = element
    const context = new OffscreenCanvas(width, height).getContext('2d')
    context.drawImage(element, 0, 0)
    return { width, height, colors: points.map(([x, y]) => [...context.getImageData(x * width, y * height, 1, 1).data.subarray(0, 3)]) }
  }, points)
}

/** Encodes a picture whose left half is red and whose right half is blue. */
export async function createPicture (page, { width = 600, height = 400, type = 'image/jpeg' } = {}) {
  const dataUrl = await page.evaluate(({ width, height, type }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height })
    const context = canvas.getContext('2d')
    context.fillStyle = 'blue'
    context.fillRect(0, 0, width, height)
    context.fillStyle = 'red'
    context.fillRect(0, 0, width / 2, height)
    return canvas.toDataURL(type)
  }, { width, height, type })
  return Buffer.from(dataUrl.split(',')[1], 'base64')
}

// The events are sent without awaiting each one, so that a busy machine cannot stretch the interval between the taps.
export async function doubleTap (page, point) {
  const session = await page.context().newCDPSession(page)
  const events = [{ type: 'touchStart', touchPoints: [point] }, { type: 'touchEnd', touchPoints: [] }]
  await Promise.all([...events, ...events].map(event => session.send('Input.dispatchTouchEvent', event)))
  await session.detach()
}

export async function pinch (page, { center, fromDistance, toDistance }) {
  const session = await page.context().newCDPSession(page)
  for (let step = 0; step <= PINCH_STEP_COUNT; step++) {
    const distance = fromDistance + (toDistance - fromDistance) * step / PINCH_STEP_COUNT
    const touchPoints = [-1, 1].map((side, id) => ({ id, x: center.x + side * distance / 2, y: center.y }))
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  await session.detach()
}

export async function submitPassword (page, password) {
  const field = page.getByLabel('Password', { exact: true })
  await field.fill(password)
  await field.press('Enter')
}
