import { createPdf } from '#dev/automation/create-pdf.js'
import { createWav } from '#dev/automation/create-wav.js'
import { waitForDocument } from '#dev/automation/documents.js'
import { getButton, getRow } from '#dev/automation/organize.js'
import { openVault } from '#dev/automation/vault.js'
import { waitForImage } from '#dev/automation/viewer.js'
import { IDLE_TIMEOUT_MS } from '#src/core/vault/vault-lock.js'
import { openApp } from '#test/support/chromium/open-app.js'
import { EPISODE_1, FILMS_DIRECTORY, waitForEngineTrack } from '#test/support/chromium/video.js'
import { createPixelTiff } from '#test/support/image-fixtures.js'

const SAMPLES_DIRECTORY = 'dev/sample-library/files'

function listUnprotectedPaths (page) {
  return page.evaluate(() => {
    const { paths, fileSystem } = window.sheaf.library
    return fileSystem.listFilePaths().filter(path => !path.startsWith(`${paths.getFilesDirectory({ isVault: true })}/`))
  })
}

// The TIFF preview, the cover art and the ASS copy are written as derived files.
test.each([
  {
    files: [{ name: 'scan.tif', content: createPixelTiff({ width: 1, height: 1, pixels: [[1, 2, 3]] }) }],
    waitUntilShown: page => waitForImage(page, 'scan.tif')
  },
  {
    files: [{ name: 'report.pdf', content: createPdf({ pageCount: 1 }) }],
    waitUntilShown: page => page.getByTestId('pdf-page-1').locator('canvas').waitFor()
  },
  {
    files: [{ name: 'slides.pptx', path: `${SAMPLES_DIRECTORY}/Work/Launch plan.pptx` }],
    waitUntilShown: waitForDocument
  },
  {
    files: [{ name: 'song.mp3', path: `${SAMPLES_DIRECTORY}/Music/Harbour Tapes/04 Breakwater.mp3` }],
    waitUntilShown: page => page.waitForFunction(() => {
      const { status, coverArtPath } = window.sheaf.store.getState().audio
      return status === 'loaded' && coverArtPath
    })
  },
  {
    files: [{ name: 'film.mkv', path: `${FILMS_DIRECTORY}/${EPISODE_1}` }, { name: 'film.ass', path: `${FILMS_DIRECTORY}/Northern Light S01E01.ja.ass` }],
    waitUntilShown: page => waitForEngineTrack(page, 'text', 5)
  }
])('opens $files.0.name in the vault and writes nothing outside it', async ({ files, waitUntilShown }) => {
  const { page } = await openApp({ os: 'android' })
  const initialPaths = await listUnprotectedPaths(page)
  await openVault(page, files)
  await getRow(page, files[0].name).tap()
  await waitUntilShown(page)
  expect(await listUnprotectedPaths(page)).toEqual(initialPaths)
})

test.each([
  { name: 'film.mkv', path: `${FILMS_DIRECTORY}/${EPISODE_1}` },
  { name: 'memo.wav', content: createWav({ durationMs: 100_000 }) }
])('the idle timeout is suspended until $name is paused', async file => {
  const { page } = await openApp()
  async function readIsUnlockedAfterTimeout () {
    await page.clock.fastForward(IDLE_TIMEOUT_MS)
    return page.evaluate(() => window.sheaf.library.isVaultUnlocked)
  }
  await page.clock.install()
  await openVault(page, [file])
  await getRow(page, file.name).tap()
  await page.waitForFunction(() => document.querySelector('audio, video')?.currentTime > 0)
  expect(await readIsUnlockedAfterTimeout()).toBe(true)

  await getButton(page, 'Pause').tap()
  await getButton(page, 'Play').waitFor()
  expect(await readIsUnlockedAfterTimeout()).toBe(false)
})
