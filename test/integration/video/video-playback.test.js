import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createWav } from '#dev/automation/create-wav.js'
import { getFile } from '#src/core/library/get-items.js'
import { moveItems } from '#src/core/library/move-items.js'
import { updateFileMetadata } from '#src/core/library/update-file-metadata.js'
import { selectAudio } from '#src/store/audio/slice.js'
import { playAudio, resumeAudio } from '#src/store/audio/thunks.js'
import { lockVault, unlockVault } from '#src/store/vault/thunks.js'
import { createTestDirectory } from '#test/support/create-test-library.js'
import { DURATION_MS, LOAD_EVENT, pressButton, renderVideoPlayer } from '#test/support/render-video-player.js'

const FILM = [{ name: 'Film.mkv' }]
const SONG = { name: 'Song.wav', content: createWav({ durationMs: 1000 }) }
const EPISODES = [{ name: 'Show S01E01.mkv' }, { name: 'Show S01E02.mkv' }]

test('saves the position during playback', async () => {
  const { engine, files, library } = await renderVideoPlayer({ files: FILM })
  await engine.reportPosition(120_000)
  expect(await getFile(library, { fileId: files[0].id })).toMatchObject({ positionMs: 120_000, durationMs: DURATION_MS })
})

test('starts at the saved position', async () => {
  const prepare = ({ library, files }) => updateFileMetadata(library, { fileId: files[0].id, positionMs: 90_000, durationMs: DURATION_MS })
  const { engine } = await renderVideoPlayer({ files: FILM, prepare })
  expect(engine.props.startPositionMs).toBe(90_000)
})

test('clears the saved position at the end', async () => {
  const { engine, files, library } = await renderVideoPlayer({ files: FILM })
  await engine.reportPosition(120_000)
  await engine.emit('onEnd')
  expect((await getFile(library, { fileId: files[0].id })).positionMs).toBe(0)
})

test('mounts the engine again to replay', async () => {
  const { engine } = await renderVideoPlayer({ files: FILM })
  await engine.emit('onEnd')
  await pressButton('Watch again')
  expect(engine).toMatchObject({ mountCount: 2, props: { startPositionMs: 0, isPaused: false } })
})

test('pauses in the background', async () => {
  const { engine, platform } = await renderVideoPlayer({ files: FILM })
  await act(async () => platform.appState.setState('background'))
  expect(engine.props.isPaused).toBe(true)
})

test('pauses the audio player', async () => {
  async function prepare ({ store, files }) {
    await store.dispatch(playAudio({ file: files[1] }))
    expect(selectAudio(store.getState()).isPaused).toBe(false)
  }
  const { store } = await renderVideoPlayer({ files: [...FILM, SONG], prepare })
  expect(selectAudio(store.getState()).isPaused).toBe(true)
})

test('pauses the audio player again when a remote command resumes it', async () => {
  const { store } = await renderVideoPlayer({ files: [...FILM, SONG], prepare: ({ store, files }) => store.dispatch(playAudio({ file: files[1] })) })
  await act(async () => store.dispatch(resumeAudio()))
  expect(selectAudio(store.getState()).isPaused).toBe(true)
})

test('says "Audio only" until the engine reports a picture', async () => {
  const { engine } = await renderVideoPlayer({ files: FILM })
  await engine.emit('onLoad', { ...LOAD_EVENT, videoSize: undefined })
  await screen.findByText('Audio only')
  await engine.emit('onLoad', LOAD_EVENT)
  expect(screen.queryByText('Audio only')).toBeNull()
})

test('hides the navigation bar only in full screen', async () => {
  const { platform } = await renderVideoPlayer({ files: FILM })
  await pressButton('Full screen')
  expect(platform.screenControls.getState().isImmersive).toBe(true)
  await pressButton('Exit full screen')
  expect(platform.screenControls.getState().isImmersive).toBe(false)
})

test('shows the hidden full-screen controls when the system pauses playback', async () => {
  const { engine } = await renderVideoPlayer({ files: FILM })
  await pressButton('Full screen')
  await waitFor(() => expect(screen.queryAllByLabelText('Pause').length).toBe(0))
  await engine.emit('onPlayingChange', false)
  expect(screen.getByLabelText('Play')).toBeTruthy()
})

test('keeps the screen awake only while playing', async () => {
  const { platform } = await renderVideoPlayer({ files: FILM })
  expect(platform.screenControls.getState().isKeepingAwake).toBe(true)
  await pressButton('Pause')
  expect(platform.screenControls.getState().isKeepingAwake).toBe(false)
})

test('releases the orientation lock on leaving', async () => {
  const { engine, platform } = await renderVideoPlayer({ files: FILM })
  await pressButton('Full screen')
  expect(platform.screenControls.getState().orientation).toBe('landscape')
  await pressButton('Back')
  await waitFor(() => expect(engine.props).toBeNull())
  expect(platform.screenControls.getState().orientation).toBeNull()
})

test('shows the Unsupported card when the engine fails', async () => {
  const { engine } = await renderVideoPlayer({ files: FILM })
  await engine.emit('onError', new Error('playback ended with duration 0'))
  expect(screen.getByText(/Can.t preview this file/)).toBeTruthy()
})

test('keeps the engine mounted when the file is moved', async () => {
  const { engine, files, library } = await renderVideoPlayer({ files: FILM })
  const { id: targetDirectoryId } = await createTestDirectory(library, 'Films')
  await act(() => moveItems(library, { selection: { fileIds: [files[0].id], directoryIds: [] }, targetDirectoryId }))
  expect(engine).toMatchObject({ mountCount: 1, props: { isPaused: false } })
})

test('keeps playing a video outside the vault when the vault locks', async () => {
  const { engine, store } = await renderVideoPlayer({ files: FILM })
  await act(() => store.dispatch(unlockVault()))
  await act(async () => store.dispatch(lockVault()))
  expect(engine).toMatchObject({ mountCount: 1, props: { isPaused: false } })
})

test.each([
  ['the commentary', /^Audio:/, 'English · Commentary', { audioTrackId: 7 }],
  ['the speed', /^Speed:/, '1.5×', { rate: 1.5 }]
])('the next episode, offered at the end, keeps %s', async (_, buttonLabel, optionLabel, expectedProps) => {
  const { engine, files, library } = await renderVideoPlayer({ files: EPISODES })
  await pressButton(buttonLabel)
  await pressButton(optionLabel)
  fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }))
  await engine.emit('onEnd')

  await pressButton('Play next')
  await waitFor(() => expect(engine.props.path).toBe(library.paths.getFilePath(files[1])))
  await engine.emit('onLoad', { ...LOAD_EVENT, audioTracks: [{ id: 7, name: 'Commentary - [English]' }, { id: 8, name: 'Track 2 - [English]' }] })

  expect(engine.props).toMatchObject(expectedProps)
})
