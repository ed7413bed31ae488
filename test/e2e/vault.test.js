import { getDocumentFrame } from '#dev/automation/documents.js'
import { seedFiles } from '#dev/automation/files.js'
import { browseTo, chooseItemAction, getButton, getDialog, getRow, openTab } from '#dev/automation/organize.js'
import { enableVault, openVault, setAppState, setUnlockResult } from '#dev/automation/vault.js'
import { VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { openApp } from '#test/support/chromium/open-app.js'

const SECRET_FILE = { name: 'zanzibar.md', content: '# Quokka ledger' }
const EPISODE_PATH = 'dev/sample-library/files/Films/Northern Light S01E01.mkv'

let page
beforeEach(async () => { ({ page } = await openApp()) })

async function lockInBackground () {
  await setUnlockResult(page, 'cancelled')
  await setAppState(page, 'background')
  await page.getByRole('heading', { name: 'Vault is locked' }).waitFor()
}

const readStoreJson = () => page.evaluate(() => JSON.stringify(window.sheaf.store.getState()))

test('locking closes a vault viewer and drops its data from the page and the store', async () => {
  await openVault(page, [SECRET_FILE])
  await getRow(page, SECRET_FILE.name).tap()
  await getDocumentFrame(page).getByText('Quokka ledger').waitFor()
  await lockInBackground()

  expect(await getDocumentFrame(page).owner().count()).toBe(0)
  expect(await page.content() + await readStoreJson()).not.toMatch(/zanzibar|quokka/i)
})

test('locking closes a vault item\'s sheet', async () => {
  await openVault(page, [SECRET_FILE])
  await chooseItemAction(page, SECRET_FILE.name, 'Info')
  await getDialog(page).getByText('Kind').waitFor()
  await lockInBackground()
  expect(await getDialog(page).count()).toBe(0)
})

test('locking stops a vault video', async () => {
  await openVault(page, [{ path: EPISODE_PATH, name: 'zanzibar.mkv' }])
  await getRow(page, 'zanzibar.mkv').tap()
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0.2)
  await lockInBackground()

  expect(await page.locator('video').count()).toBe(0)
  expect(await readStoreJson()).not.toMatch(/zanzibar/i)
})

test('the idle lock does not interrupt a video outside the vault', async () => {
  await seedFiles(page, [{ path: EPISODE_PATH, name: 'public.mkv' }])
  await openVault(page)
  await page.getByText('The vault is empty').waitFor()
  await openTab(page, 'Inbox')
  await getRow(page, 'public.mkv').tap()
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0.2)
  const video = await page.locator('video').elementHandle()

  await page.evaluate(() => window.sheaf.lockVault())
  await page.waitForFunction(([video, startTime]) => video.currentTime > startTime + 1 || !video.isConnected, [video, await video.evaluate(element => element.currentTime)])
  expect(await video.evaluate(element => element.isConnected)).toBe(true)
})

test('lists outside the vault still refresh after a lock', async () => {
  await openVault(page)
  await page.getByText('The vault is empty').waitFor()
  await openTab(page, 'Inbox')
  await page.getByText('Nothing here yet').waitFor()
  await page.evaluate(() => window.sheaf.lockVault())
  await seedFiles(page, [{ name: 'later.txt' }])
  await getRow(page, 'later.txt').waitFor()
  expect(await page.getByText('Nothing here yet').count()).toBe(0)
})

test('a lock in the foreground waits for Unlock instead of prompting', async () => {
  await openVault(page, [SECRET_FILE])
  await getRow(page, SECRET_FILE.name).waitFor()
  await page.evaluate(() => window.sheaf.lockVault())
  await getButton(page, 'Unlock').tap()
  await getRow(page, SECRET_FILE.name).waitFor()
  expect(await page.evaluate(() => window.sheaf.platform.authenticator.promptCount)).toBe(2)
})

describe('with an auto-lock delay', () => {
  const getCover = () => page.getByTestId('vault-cover')

  // The clock read on return stays pending until window.releaseClock().
  async function returnFromBackground ({ elapsedMs }) {
    await setAppState(page, 'background')
    await page.evaluate(elapsedMs => {
      const { monotonicClock } = window.sheaf.platform
      const { getTimeMs } = monotonicClock
      const released = new Promise(resolve => { window.releaseClock = resolve })
      monotonicClock.advance(elapsedMs)
      monotonicClock.getTimeMs = () => released.then(getTimeMs)
    }, elapsedMs)
    await setAppState(page, 'active')
  }
  const releaseClock = () => page.evaluate(() => window.releaseClock())

  beforeEach(async () => {
    await page.evaluate(() => window.sheaf.updateSettings({ autoLockSeconds: 60 }))
    await openVault(page, [SECRET_FILE])
    await chooseItemAction(page, SECRET_FILE.name, 'Info')
    await getDialog(page).getByText('Kind').waitFor()
  })

  test('a cover hides pages and sheets until the elapsed time is known', async () => {
    await returnFromBackground({ elapsedMs: 61_000 })
    expect(await getCover().boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() })
    expect(await page.evaluate(() => document.elementFromPoint(20, window.innerHeight - 100).dataset.testid)).toBe('vault-cover')
    expect(await getDialog(page).count()).toBe(0)
  })

  test('after the delay, no vault name is on the page when the cover is removed', async () => {
    await setUnlockResult(page, 'cancelled')
    await returnFromBackground({ elapsedMs: 61_000 })
    const uncoveredHtml = await getCover().evaluate(cover => new Promise(resolve => {
      new MutationObserver(() => cover.isConnected || resolve(document.body.innerHTML)).observe(cover.parentNode, { childList: true })
      window.releaseClock()
    }))
    expect(uncoveredHtml).not.toContain('zanzibar')
  })

  test('after the delay, the return shows the prompt', async () => {
    await returnFromBackground({ elapsedMs: 61_000 })
    await setUnlockResult(page, 'cancelled')
    await releaseClock()
    await page.getByText('Unlock was cancelled.').waitFor()
    expect(await page.evaluate(() => window.sheaf.platform.authenticator.promptCount)).toBe(2)
  })

  test('within the delay, the return finds the sheet still open', async () => {
    await returnFromBackground({ elapsedMs: 1000 })
    await releaseClock()
    await getCover().waitFor({ state: 'detached' })
    expect(await getDialog(page).count()).toBe(1)
  })
})

test('a file moves out of the vault', async () => {
  await openVault(page, [SECRET_FILE])
  await chooseItemAction(page, SECRET_FILE.name, 'Move out of vault')
  await getRow(getDialog(page), 'Inbox').tap()
  await getButton(page, 'Move here').tap()
  await page.getByText('The vault is empty').waitFor()
  await browseTo(page, 'Inbox')
  await getRow(page, SECRET_FILE.name).waitFor()
  expect(await page.evaluate(name => window.sheaf.findFiles(name), SECRET_FILE.name)).toMatchObject([{ isVault: false }])
})

test('a lockout is explained', async () => {
  await setUnlockResult(page, 'lockedOut')
  await openVault(page, [SECRET_FILE])
  await page.getByText(/^Too many attempts/).waitFor()
  expect(await page.content()).not.toContain('zanzibar')
})

test('the toggle is disabled without a device passcode', async () => {
  await page.evaluate(() => window.sheaf.controls.setHasPasscode(false))
  await openTab(page, 'Settings')
  await page.getByText('Set a device passcode to use the vault.').waitFor()
  expect(await page.getByRole('switch', { name: 'Use vault' }).isDisabled()).toBe(true)
})

test('the route of a vault directory shows the prompt while locked', async () => {
  const { page: lockedPage } = await openApp({
    route: `/browse/directory/${VAULT_DIRECTORY_ID}`,
    beforeLaunch: [controls => controls.setUnlockResult('cancelled')]
  })
  await enableVault(lockedPage)
  await lockedPage.getByText('Unlock was cancelled.').waitFor()
  expect(await lockedPage.evaluate(() => window.sheaf.platform.authenticator.promptCount)).toBe(1)
})
