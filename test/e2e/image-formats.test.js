import { createServer } from 'node:http'

import { seedFiles } from '#dev/automation/files.js'
import { getButton } from '#dev/automation/organize.js'
import { createPicture, openSeededFile, readImage, waitForImage } from '#dev/automation/viewer.js'
import { openApp } from '#test/support/chromium/open-app.js'
import { createJpegTags, createPixelTags, createRadianceFile, createTiff } from '#test/support/image-fixtures.js'

const RED = [255, 0, 0]
const BLUE = [0, 0, 255]
const CORNERS = [[0.1, 0.1], [0.9, 0.1], [0.1, 0.9], [0.9, 0.9]]

const getColorName = ([red, , blue]) => red > blue ? 'red' : 'blue'

async function readCorners (page, name) {
  const { width, height, colors } = await readImage(await waitForImage(page, name), CORNERS)
  return { width, height, corners: colors.map(getColorName) }
}

// 64 x 32 and blue, with a red top left quarter.
function createMarkedPage (tags) {
  const pixels = Array.from({ length: 64 * 32 }, (_, index) => index % 64 < 32 && index < 64 * 16 ? RED : BLUE)
  return createPixelTags({ width: 64, height: 32, pixels, tags })
}

test('each of the eight TIFF orientations displays upright', async () => {
  const { page } = await openApp()
  const orientations = [1, 2, 3, 4, 5, 6, 7, 8]
  await openSeededFile(page, ...orientations.map(value => ({ name: `${value}.tif`, content: createTiff([createMarkedPage({ 274: value })]) })))
  const results = []
  for (const orientation of orientations) {
    await getButton(page, `Show ${orientation}.tif`).tap()
    const { width, corners } = await readCorners(page, `${orientation}.tif`)
    results.push([width, corners.indexOf('red')])
  }
  expect(results).toEqual([[64, 0], [64, 1], [64, 3], [64, 2], [32, 0], [32, 1], [32, 3], [32, 2]])
})

test('the second page of a TIFF opens from the page controls', async () => {
  const { page } = await openApp()
  await openSeededFile(page, { name: 'scan.tif', content: createTiff([createMarkedPage({ next: 1 }), createMarkedPage({ 274: 3 })]) })
  await getButton(page, 'Next page').tap()
  await page.getByText('Page 2 of 2').waitFor()
  expect((await readCorners(page, 'scan.tif')).corners).toEqual(['blue', 'blue', 'blue', 'red'])
})

test('a RAW file displays its preview with the orientation of the camera', async () => {
  const { page } = await openApp()
  const preview = new Uint8Array(await createPicture(page, { width: 1200, height: 800 }))
  await openSeededFile(page, { name: 'photo.nef', content: createTiff([{ 274: 6, ...createJpegTags(preview) }]) })
  expect(await readCorners(page, 'photo.nef')).toEqual({ width: 800, height: 1200, corners: ['red', 'red', 'blue', 'blue'] })
})

test('an HDR file displays tone-mapped', async () => {
  const { page } = await openApp()
  const data = Array.from({ length: 32 * 16 }, (_, index) => [...index % 32 < 16 ? RED : BLUE, 140]).flat()
  await openSeededFile(page, { name: 'sky.hdr', content: createRadianceFile({ resolution: '-Y 16 +X 32', data }) })
  expect(await readCorners(page, 'sky.hdr')).toEqual({ width: 32, height: 16, corners: ['red', 'blue', 'red', 'blue'] })
})

test.each(['mislabelled.png', 'mislabelled.tif', 'mislabelled.cr2', 'mislabelled.svg'])('a JPEG named %s displays', async name => {
  const { page } = await openApp()
  await openSeededFile(page, { name, content: await createPicture(page) })
  expect(await readCorners(page, name)).toEqual({ width: 600, height: 400, corners: ['red', 'blue', 'red', 'blue'] })
})

test('a thumbnail is regenerated after the system purged the cache', async () => {
  const { page } = await openApp()
  const [file] = await seedFiles(page, [{ name: 'photo.jpg', content: await createPicture(page) }])
  const waitForThumbnail = () => page.waitForFunction(() => document.querySelector('[data-testid="file-thumbnail"] img')?.naturalWidth > 0)
  await waitForThumbnail()
  await page.evaluate(file => window.sheaf.library.fileSystem.remove(window.sheaf.library.paths.getThumbnailPath(file)), file)
  await getButton(page, 'Actions for photo.jpg').tap()
  await page.waitForFunction(() => document.querySelector('[role="dialog"] img')?.naturalWidth > 0)
  expect(await page.evaluate(file => window.sheaf.library.fileSystem.exists(window.sheaf.library.paths.getThumbnailPath(file)), file)).toBe(true)
})

test('an SVG runs no script, follows no link and loads nothing remote', async () => {
  const requestedUrls = []
  const server = createServer((request, response) => response.end(String(requestedUrls.push(request.url))))
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve))
  const origin = `http://127.0.0.1:${server.address().port}`
  const content = `<?xml-stylesheet href="${origin}/instruction.css"?>
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 100" onload="console.error('onload ran'); fetch('${origin}/onload')">
      <script>console.error('script ran'); fetch('${origin}/script')</script>
      <script href="${origin}/script.js"/>
      <style>@import url(${origin}/import.css); @font-face { font-family: f; src: url(${origin}/font) } text { font-family: f }</style>
      <image href="${origin}/image.png" width="1" height="1"/><use href="${origin}/use.svg#a"/><text y="50">Text</text>
      <foreignObject width="1" height="1"><div xmlns="http://www.w3.org/1999/xhtml"><iframe src="${origin}/frame"/><img src="${origin}/img"/></div></foreignObject>
      <a href="${origin}/link"><rect width="200" height="100" fill="red"/></a>
    </svg>`

  try {
    const { page } = await openApp()
    const previewUrl = page.url()
    await openSeededFile(page, { name: 'active.svg', content })
    expect((await readCorners(page, 'active.svg')).corners).toEqual(['red', 'red', 'red', 'red'])
    await page.getByRole('img', { name: 'active.svg' }).tap()
    await getButton(page, 'Back').waitFor({ state: 'hidden' })
    // The control request proves that the server records what reaches it.
    await fetch(`${origin}/control`)
    expect({ requestedUrls, url: page.url() }).toEqual({ requestedUrls: ['/control'], url: previewUrl })
  } finally {
    server.closeAllConnections()
    server.close()
  }
})
