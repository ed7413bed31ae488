import { act, screen, waitFor } from '@testing-library/react-native'

import { Timeline } from '#src/components/player/timeline.js'
import { SubtitleOverlay } from '#src/components/video/stage/subtitle-overlay.js'
import { TranscriptLine } from '#src/components/video/transcript/transcript-line.js'
import { renameItem } from '#src/core/library/rename-item.js'
import { saveSubtitleSettings } from '#src/core/subtitles/subtitle-settings.js'
import { selectToasts } from '#src/store/toasts.js'
import { LOAD_EVENT, pressButton, renderVideoPlayer } from '#test/support/render-video-player.js'
import { createAssScript, createSrt } from '#test/support/subtitle-fixtures.js'

const VIDEO = { name: 'Film.mkv' }
const SRT = { name: 'Film.en.srt', content: createSrt([[1000, 3000, 'First'], [4000, 6000, 'Second'], [7000, 9000, 'Third']]) }
const createAssFile = text => ({ name: 'Film.ass', content: createAssScript(text) })

const getCue = () => screen.getByTestId('subtitle-cue', { includeHiddenElements: true })
const findCue = () => waitFor(getCue)
const runTimersFor = durationMs => act(() => new Promise(resolve => setTimeout(resolve, durationMs)))
const readEngineScript = ({ engine, library }) => Buffer.from(library.fileSystem.getBytes(engine.props.subtitlePath)).toString()

// Runs `action` and returns, for each element that it rendered, the nearest of `componentTypes` above it (null for none).
async function listRenderedComponents (action, componentTypes) {
  const getAllElements = () => screen.UNSAFE_root.findAll(() => true)
  const previousProps = new Set(getAllElements().map(element => element.props))
  await action()
  const findOwner = element => element && (componentTypes.includes(element.parent?.type) ? element.parent : findOwner(element.parent))
  const owners = new Set(getAllElements().filter(element => !previousProps.has(element.props)).map(findOwner))
  return [...owners].map(owner => owner?.type ?? null)
}

describe('a progress event', () => {
  const componentTypes = [Timeline, SubtitleOverlay, TranscriptLine]

  async function renderAtFirstCue () {
    const { engine } = await renderVideoPlayer({ files: [VIDEO, SRT] })
    await engine.reportPosition(1100)
    await findCue()
    await runTimersFor(500)
    return engine
  }

  test('within a cue renders only the timeline', async () => {
    const engine = await renderAtFirstCue()
    expect(await listRenderedComponents(() => engine.reportPosition(1350), componentTypes)).toEqual([Timeline])
  })

  test('into the next cue also renders that cue and the two transcript lines that change', async () => {
    const engine = await renderAtFirstCue()
    expect(await listRenderedComponents(() => engine.reportPosition(4100), componentTypes)).toEqual([SubtitleOverlay, Timeline, TranscriptLine, TranscriptLine])
  })
})

test('a file that fails to parse shows a toast and playback continues', async () => {
  // A toast expires in real time, so on a slow machine it can be gone before the screen is read.
  const toastMessages = new Set()
  function prepare ({ store }) {
    store.subscribe(() => selectToasts(store.getState()).forEach(toast => toastMessages.add(toast.message)))
  }
  const { engine } = await renderVideoPlayer({ files: [VIDEO, { name: 'Film.srt', content: 'Not subtitles' }], prepare })
  expect([...toastMessages]).toEqual(['Can’t read Film.srt. No subtitles were found in it.'])
  expect(engine.props).toMatchObject({ isPaused: false, textTrackId: -1 })
})

test('the subtitles stay when the video is renamed', async () => {
  const { engine, files, library } = await renderVideoPlayer({ files: [VIDEO, SRT] })
  await screen.findByText('Third')
  await act(() => renameItem(library, { kind: 'file', id: files[0].id, name: 'Renamed.mkv' }))
  await screen.findByText('Renamed')
  await engine.reportPosition(4100)
  expect(await findCue()).toHaveTextContent('Second')
})

test('a file loaded from the library replaces the sibling', async () => {
  const { engine } = await renderVideoPlayer({ files: [VIDEO, SRT, { name: 'download.srt', content: createSrt([[1000, 3000, 'Loaded']]) }] })
  await engine.reportPosition(1100)
  await pressButton(/^Subtitles:/)
  await pressButton('Load subtitle file…')
  await pressButton(/^download.srt/)
  await waitFor(() => expect(getCue()).toHaveTextContent('Loaded'))
})

test('a dialogue search result opens with its subtitle file, at its delayed time', async () => {
  async function prepare ({ library, files }) {
    await saveSubtitleSettings(library, { subtitleFileId: files[2].id, delayMs: 500, encoding: null })
    return { position: { timeMs: 20_000, subtitleFileId: files[2].id } }
  }
  const { engine } = await renderVideoPlayer({ files: [VIDEO, SRT, { name: 'Film.de.srt', content: createSrt([[20_000, 25_000, 'Hallo']]) }], prepare })
  expect(await findCue()).toHaveTextContent('Hallo')
  expect(engine.props.startPositionMs).toBe(20_500)
})

test('a chosen encoding decodes the file again', async () => {
  const { engine } = await renderVideoPlayer({ files: [VIDEO, { name: 'Film.srt', content: Buffer.from(createSrt([[1000, 3000, '\xC4\xE0']]), 'latin1') }] })
  await engine.reportPosition(1100)
  await pressButton(/^Subtitles:/)
  await pressButton(/^Encoding/)
  await pressButton('Greek, WINDOWS-1253')
  await waitFor(() => expect(getCue()).toHaveTextContent('Δΰ'))
})

test('the delay is disabled for a built-in track, with the reason', async () => {
  await renderVideoPlayer({ files: [VIDEO] })
  await pressButton(/^Subtitles:/)
  await pressButton('Français, Built in')
  expect(screen.getByRole('button', { name: 'Increase delay' })).toBeDisabled()
  expect(screen.getByText(/^Built-in subtitles can’t be adjusted/)).toBeTruthy()
})

describe('an ASS file', () => {
  async function renderWithScript () {
    const session = await renderVideoPlayer({ files: [VIDEO, createAssFile('Hello')] })
    await waitFor(() => expect(session.engine.props.subtitlePath).toBeDefined())
    return session
  }

  // The first act is synchronous, so that the timer which acknowledges the track cannot fire between the two.
  async function reportScriptTrack (engine) {
    act(() => engine.props.onLoad({ ...LOAD_EVENT, textTracks: [...LOAD_EVENT.textTracks, { id: 4, name: 'Track 2' }] }))
    await runTimersFor(100)
  }

  test('is drawn by the engine and not by the app', async () => {
    const { engine } = await renderWithScript()
    await reportScriptTrack(engine)
    await engine.reportPosition(1100)
    expect(engine.props.textTrackId).toBe(4)
    expect(screen.queryByTestId('subtitle-cue')).toBeNull()
  })

  test('reaches the engine as a shifted copy after the delay changes', async () => {
    const session = await renderWithScript()
    await pressButton(/^Subtitles:/)
    await pressButton('Increase delay')
    await pressButton('Increase delay')
    await waitFor(() => expect(readEngineScript(session)).toContain('0:00:01.20,0:00:02.70'))
  })

  test('is turned off again when the engine selects it after the user chose Off', async () => {
    const { engine } = await renderWithScript()
    await pressButton(/^Subtitles:/)
    await pressButton('Off')
    await reportScriptTrack(engine)
    await waitFor(() => expect(engine.textTrackIds).toEqual([-1, 4, -1]))
  })

  test('with CJK text is drawn by the app on iOS', async () => {
    const { engine } = await renderVideoPlayer({ files: [VIDEO, createAssFile('こんにちは')], os: 'ios' })
    await engine.reportPosition(1100)
    expect(await findCue()).toHaveTextContent('こんにちは')
    expect(engine.props.subtitlePath).toBeUndefined()
  })
})
