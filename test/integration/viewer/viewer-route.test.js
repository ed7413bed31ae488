// The viewer route opened directly, which no tap in the Chromium tests does.

import { act, render, screen, waitFor } from '@testing-library/react-native'
import { View } from 'react-native'

import { createWav } from '#dev/automation/create-wav.js'
import { App } from '#src/app.js'
import { moveItems } from '#src/core/library/move-items.js'
import { VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { getViewerPath } from '#src/hooks/route-paths.js'
import { selectPlayingFileId } from '#src/store/audio/slice.js'
import { updateSettings } from '#src/store/settings.js'
import { lockVault } from '#src/store/vault/thunks.js'
import { importTestFile } from '#test/support/create-test-library.js'
import { createTestStore } from '#test/support/create-test-store.js'

const TIMEOUT = { timeout: 30_000 }
const EMPTY_ZIP = Uint8Array.of(0x50, 0x4b, 5, 6, ...new Uint8Array(18))

async function openRoute (fileOptions, { position, PdfView = props => <View testID='pdf' {...props} />, unlockResult = 'success' } = {}) {
  const thumbnailer = { createThumbnail: () => Promise.reject(new Error('no decoder')) }
  const { store, library, platform } = await createTestStore({ PdfView, thumbnailer, ImageView: () => null, MediaView: () => null })
  store.dispatch(updateSettings({ isVaultEnabled: true }))
  platform.authenticator.result = unlockResult
  const file = fileOptions ? await importTestFile(library, fileOptions) : { id: 'missing' }
  render(<App store={store} library={library} initialPath={getViewerPath(file.id, { position })} />)
  return { store, library, file }
}

const findPdf = () => screen.findByTestId('pdf', {}, TIMEOUT)
const findText = text => screen.findByText(text, {}, TIMEOUT)

afterEach(() => jest.restoreAllMocks())

test('a PDF opens at position.page', async () => {
  await openRoute({ name: 'a.pdf' }, { position: { page: 4 } })
  expect((await findPdf()).props.initialPage).toBe(4)
})

test('a renderer that throws ends on the failure card', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  await openRoute({ name: 'a.pdf' }, { PdfView: () => { throw new Error('render failed') } })
  expect(await findText("Can't preview this file.")).toBeOnTheScreen()
})

test('an audio file starts playing', async () => {
  const { store, file } = await openRoute({ name: 'a.wav', content: createWav() })
  await screen.findByText(/playing from/i, {}, TIMEOUT)
  expect(selectPlayingFileId(store.getState())).toBe(file.id)
})

test('a zip file opens the Archive sheet', async () => {
  await openRoute({ name: 'a.zip', content: EMPTY_ZIP })
  expect(await screen.findByLabelText('Close', {}, TIMEOUT)).toBeOnTheScreen()
})

test('an unknown id leaves the viewer', async () => {
  await openRoute(null)
  expect(await findText('Share files from any app to see them here')).toBeOnTheScreen()
})

test('a vault file shows only the lock screen while the vault is locked', async () => {
  await openRoute({ name: 'secret.pdf', directoryId: VAULT_DIRECTORY_ID }, { unlockResult: 'cancelled' })
  await findText('Vault is locked')
  expect(screen.queryByText(/secret/)).toBeNull()
})

test('locking the vault unmounts the renderer of a vault file', async () => {
  const { store, library } = await openRoute({ name: 'secret.pdf', directoryId: VAULT_DIRECTORY_ID })
  await findPdf()
  library.platform.authenticator.result = 'cancelled'
  await act(async () => store.dispatch(lockVault()))
  expect(screen.queryByTestId('pdf', { includeHiddenElements: true })).toBeNull()
})

test('moving the open file to the vault leaves the viewer', async () => {
  const { library, file } = await openRoute({ name: 'a.pdf' })
  await findPdf()
  await act(() => moveItems(library, { selection: { fileIds: [file.id], directoryIds: [] }, targetDirectoryId: VAULT_DIRECTORY_ID }))
  await waitFor(() => expect(screen.getByText('Share files from any app to see them here')).toBeOnTheScreen(), TIMEOUT)
})
