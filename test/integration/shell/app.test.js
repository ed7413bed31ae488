import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { App } from '#src/app.js'
import { api } from '#src/store/api.js'
import { createStore } from '#src/store/create-store.js'
import { runJob } from '#src/store/jobs.js'
import { showToast } from '#src/store/toasts.js'
import { createTestPlatform } from '#test/support/create-test-platform.js'

const WAIT_OPTIONS = { timeout: 20_000 }
let store

async function renderApp (prepare) {
  const platform = await createTestPlatform()
  prepare?.(platform)
  const instances = createStore(platform)
  store = instances.store
  render(<App {...instances} initialPath='/settings/privacy' />)
}

const findTabBar = () => screen.findByRole('tab', { name: 'Inbox' }, WAIT_OPTIONS)

afterEach(() => { store.dispatch(api.util.resetApiState()) })

test('shows the launch state until the library is open', async () => {
  await renderApp()
  expect(screen.getByLabelText('Opening your library')).toBeOnTheScreen()
  await findTabBar()
  expect(screen.queryByLabelText('Opening your library')).toBeNull()
})

test('a failed launch can be retried', async () => {
  await renderApp(({ fileSystem }) => jest.spyOn(fileSystem, 'getBaseDirectories').mockRejectedValueOnce(new Error('EIO')))
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }, WAIT_OPTIONS))
  expect(await findTabBar()).toBeOnTheScreen()
})

test('pressing a toast dismisses it', async () => {
  await renderApp()
  await findTabBar()
  act(() => { store.dispatch(showToast({ message: 'Moved.' })) })
  fireEvent.press(screen.getByText('Moved.'))
  expect(screen.queryByText('Moved.')).toBeNull()
})

test('Cancel aborts the running job', async () => {
  await renderApp()
  await findTabBar()
  let job
  const run = ({ signal }) => new Promise(resolve => signal.addEventListener('abort', () => resolve('aborted')))
  act(() => { job = store.dispatch(runJob({ label: 'Copying', isCancellable: true, run })) })
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }, WAIT_OPTIONS))
  expect(await act(() => job)).toBe('aborted')
})
