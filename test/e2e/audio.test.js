import { createWav } from '#dev/automation/create-wav.js'
import { seedDirectory, seedFiles } from '#dev/automation/files.js'
import { swipe } from '#dev/automation/touch.js'
import { VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { openApp } from '#test/support/chromium/open-app.js'

let page

const getButton = name => page.getByRole('button', { name }).first()
const readEngine = () => page.getByTestId('audio-view').evaluate(({ currentTime, paused, playbackRate }) => ({ currentTime, paused, playbackRate }))
const readUpNext = async () => (await page.getByTestId('queue-row').allInnerTexts()).map(text => text.split('\n')[1])
const sendCommand = command => page.evaluate(value => window.sheaf.platform.mediaSession.sendCommand(value), command)
const createTrack = (title, durationMs = 100_000) => ({ name: `${title}.wav`, content: createWav({ title, artist: 'Artist', durationMs }) })

async function waitUntilPlaying (title) {
  await page.waitForFunction(expectedTitle => {
    const { tags, status } = window.sheaf.store.getState().audio
    const element = document.querySelector('[data-testid="audio-view"]')
    return tags?.title === expectedTitle && status === 'loaded' && element?.paused === false && element.currentTime > 0
  }, title)
}

async function openAlbum (files = ['A', 'B', 'C', 'D'].map(title => createTrack(title))) {
  ({ page } = await openApp())
  await seedFiles(page, files, { directoryId: (await seedDirectory(page, 'Album')).id })
  await page.getByRole('tab', { name: 'Browse' }).tap()
  await getButton(/^Album/).tap()
  await getButton(files[0].name).tap()
}

async function playAlbum () {
  await openAlbum()
  await waitUntilPlaying('A')
}

test('shows where the queue came from and what is up next', async () => {
  await playAlbum()
  await getButton('Play D').waitFor()
  expect(await page.getByRole('heading', { name: /Playing from/i }).innerText()).toContain('Album')
  expect(await readUpNext()).toEqual(['B', 'C', 'D'])
})

test('dragging a row by its handle changes what plays next', async () => {
  await playAlbum()
  await swipe(getButton('Reorder C'), { dy: -60 })
  await page.waitForFunction(() => /\bC\b/.test(document.querySelector('[data-testid="queue-row"]').innerText))
  await getButton(/^Next$/).tap()
  await waitUntilPlaying('C')
  expect(await readUpNext()).toEqual(['B', 'D'])
})

test('a queue of 10,000 files mounts only the rows near the screen', async () => {
  await playAlbum()
  await page.evaluate(() => {
    const { queue } = window.sheaf.store.getState().audio
    const fileIds = [...queue.fileIds, ...Array.from({ length: 9996 }, (_, index) => `file-${index}`)]
    window.sheaf.store.dispatch({ type: 'audio/queueChanged', payload: { ...queue, fileIds } })
  })
  await page.getByText('9,999').waitFor()
  await getButton('Play Unavailable file').waitFor()
  expect(await page.getByTestId('queue-row').count()).toBeLessThanOrEqual(50)
})

test('a vertical swipe scrolls the player to its queue', async () => {
  await playAlbum()
  await page.setViewportSize({ width: 320, height: 480 })
  await swipe(page.getByTestId('track-summary'), { dy: -120 })
  expect(await page.getByTestId('queue-list').evaluate(element => element.scrollTop)).toBeGreaterThan(50)
})

test('scrubbing the timeline seeks the engine', async () => {
  await playAlbum()
  await getButton('Pause').tap()
  const { width } = await page.getByRole('slider').boundingBox()
  await swipe(page.getByRole('slider'), { dx: width / 4 })
  await page.getByTestId('elapsed-time').getByText(/1:1[45]/).waitFor()
  expect((await readEngine()).currentTime).toBeCloseTo(75, 0)
})

test('the speed carries to the next track', async () => {
  await playAlbum()
  await getButton(/^Speed/).tap()
  await page.getByRole('radio', { name: '1.5×' }).tap()
  await getButton('Play B').tap()
  await waitUntilPlaying('B')
  expect((await readEngine()).playbackRate).toBe(1.5)
})

test('the mini player keeps one engine playing across tabs until it is closed', async () => {
  await playAlbum()
  const engine = await page.getByTestId('audio-view').elementHandle()
  await getButton('Minimize player').tap()
  for (const name of ['Inbox', 'Search', 'Storage', 'Settings']) {
    await page.getByRole('tab', { name }).tap()
    await getButton('Open player, A').waitFor()
  }
  expect(await engine.evaluate(element => element.isConnected && !element.paused)).toBe(true)

  await getButton('Close player').tap()
  await page.getByTestId('mini-player').waitFor({ state: 'detached' })
  expect(await engine.evaluate(element => element.paused)).toBe(true)
})

test('lock-screen commands control playback in the background', async () => {
  await playAlbum()
  await page.evaluate(() => window.sheaf.controls.setAppState('background'))
  await sendCommand({ type: 'next' })
  await waitUntilPlaying('B')
  await sendCommand({ type: 'pause' })
  await sendCommand({ type: 'seek', positionMs: 50_000 })
  await page.getByTestId('elapsed-time').getByText('0:50').waitFor()
  expect(await readEngine()).toMatchObject({ paused: true, currentTime: 50 })
})

test('the sleep timer pauses playback at its deadline', async () => {
  await playAlbum()
  await getButton(/^Sleep timer/).tap()
  await getButton(/^5 minutes/).tap()
  await getButton(/^Sleep timer, Stops at/).waitFor()
  await page.evaluate(() => { window.sheaf.library.getTime = () => Date.now() + 5 * 60_000 })
  await getButton('Sleep timer, off').waitFor()
  expect((await readEngine()).paused).toBe(true)
})

test('deleting the only track from its menu leaves the player', async () => {
  await openAlbum([createTrack('A')])
  await waitUntilPlaying('A')
  await getButton('More actions').tap()
  await getButton('Delete').tap()
  await page.getByRole('alertdialog').or(page.getByRole('dialog')).getByRole('button', { name: 'Delete' }).last().tap()
  await getButton('Minimize player').waitFor({ state: 'detached' })
  expect(await page.getByTestId('audio-view').count()).toBe(0)
})

test('an unplayable file opens the Unsupported card', async () => {
  await openAlbum([{ name: 'Broken.mp3', content: 'not audio' }, createTrack('C')])
  await page.getByText("Can't preview this file.").waitFor()
  expect(await page.getByTestId('audio-view').count()).toBe(0)
})

test('an unplayable file in the middle of the queue is skipped with a toast', async () => {
  await openAlbum([createTrack('A', 1000), { name: 'Broken.mp3', content: 'not audio' }, createTrack('C')])
  await page.getByText(/Skipped “Broken\.mp3”/).waitFor()
  await waitUntilPlaying('C')
  expect(await readUpNext()).toEqual([])
})

test('vault audio has no mini player and stops when the player is left', async () => {
  ({ page } = await openApp())
  await page.evaluate(() => window.sheaf.updateSettings({ isVaultEnabled: true }))
  await seedFiles(page, [createTrack('A')], { directoryId: VAULT_DIRECTORY_ID })
  await page.getByRole('tab', { name: 'Browse' }).tap()
  await getButton(/^Vault/).tap()
  await getButton('A.wav').tap()
  await waitUntilPlaying('A')
  expect(await page.getByTestId('mini-player').count()).toBe(0)

  await getButton('Close player').tap()
  await page.getByTestId('audio-view').waitFor({ state: 'detached' })
})
