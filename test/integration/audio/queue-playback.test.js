import { getFile } from '#src/core/library/get-items.js'
import { moveUpcomingFile, toggleShuffle } from '#src/store/audio/queue-thunks.js'
import { cycleRepeatMode, pauseAudio, setSleepTimer } from '#src/store/audio/slice.js'
import { closeAudio, resumeAudio, skipToNext, skipToPrevious, startSleepTimer } from '#src/store/audio/thunks.js'
import { selectToasts } from '#src/store/toasts.js'
import { renderAudioEngine, runAndSettle } from '#test/support/render-audio-engine.js'

const HOUR_MS = 3_600_000

async function startPlaying (title) {
  const player = await renderAudioEngine()
  await player.play(player.files[title])
  return player
}

describe('queue', () => {
  test('holds the audio files of the listing in its order', async () => {
    const player = await startPlaying('B')
    expect([player.getQueueTitles(), player.getPlayingTitle()]).toEqual([['A', 'B', 'C'], 'B'])
  })

  test('follows a reordering when a track ends', async () => {
    const player = await startPlaying('A')
    await player.dispatch(moveUpcomingFile(player.files.C.id, -Infinity))
    await player.sendEngineEvent('onEnd')
    expect(player.getPlayingTitle()).toBe('C')
  })

  test('advances twice for two skips in one turn', async () => {
    const player = await startPlaying('A')
    await runAndSettle(() => Promise.all([player.store.dispatch(skipToNext()), player.store.dispatch(skipToNext())]))
    expect(player.getPlayingTitle()).toBe('C')
  })

  test('ends after the last track, and replays it on request', async () => {
    const player = await startPlaying('C')
    await player.sendEngineEvent('onEnd')
    expect([player.getAudio().status, player.getEngine()]).toEqual(['ended', null])
    await player.dispatch(resumeAudio())
    expect(player.getPlayingTitle()).toBe('C')
  })

  test.each([['all', 1, 'A'], ['one', 2, 'C']])('with repeat %s, mounts a new engine after the last track', async (_, cycleCount, expectedTitle) => {
    const player = await startPlaying('C')
    const engine = player.getEngine()
    for (let count = 0; count < cycleCount; count++) await player.dispatch(cycleRepeatMode())
    await player.sendEngineEvent('onEnd')
    expect([player.getPlayingTitle(), player.getEngine() === engine]).toEqual([expectedTitle, false])
  })

  test('stays shuffled when another file is opened', async () => {
    const player = await startPlaying('A')
    await player.dispatch(toggleShuffle())
    await player.play(player.files.C)
    expect(player.getQueueTitles()[0]).toBe('C')
  })

  test('does not restart the playing file when it is opened again', async () => {
    const player = await startPlaying('A')
    const engine = player.getEngine()
    await player.play(player.files.A)
    expect(player.getEngine() === engine).toBe(true)
  })

  test.each([[1000, 'A'], [5000, 'B']])('Previous at %i ms plays %s', async (positionMs, expectedTitle) => {
    const player = await startPlaying('B')
    await player.sendEngineEvent('onProgress', { positionMs, durationMs: 60_000 })
    await player.dispatch(skipToPrevious())
    expect(player.getPlayingTitle()).toBe(expectedTitle)
  })
})

describe('unplayable files', () => {
  test('one that the user opened fails and is not skipped', async () => {
    const player = await startPlaying('A')
    await player.sendEngineEvent('onError')
    expect(player.getAudio()).toMatchObject({ status: 'failed', file: { name: 'A.wav' } })
  })

  test('one that the queue reached is skipped with a toast', async () => {
    const player = await startPlaying('A')
    await player.sendEngineEvent('onEnd')
    await player.sendEngineEvent('onError')
    expect([player.getPlayingTitle(), selectToasts(player.store.getState())[0].message]).toEqual(['C', expect.stringContaining('B.wav')])
  })

  test('a last one does not restart the queue', async () => {
    const player = await startPlaying('B')
    await player.sendEngineEvent('onEnd')
    await player.sendEngineEvent('onError')
    expect(player.getPlayingTitle()).toBeNull()
  })

  test('a repeating queue of them closes the player', async () => {
    const player = await startPlaying('A')
    await player.dispatch(cycleRepeatMode())
    await player.dispatch(skipToNext())
    for (let count = 0; count < 3; count++) await player.sendEngineEvent('onError')
    expect(player.getAudio().file).toBeNull()
  })
})

describe('resume', () => {
  test.each([[HOUR_MS, 120_000], [240_000, 0]])('a file of %i ms closed at 2:00 starts again at %i ms', async (durationMs, expectedPositionMs) => {
    const player = await startPlaying('A')
    await player.sendEngineEvent('onLoad', { durationMs })
    await player.sendEngineEvent('onProgress', { positionMs: 120_000, durationMs })
    await player.dispatch(closeAudio())
    await player.play(await getFile(player.library, { fileId: player.files.A.id }))
    expect(player.getEngine().props.startPositionMs).toBe(expectedPositionMs)
  })

  test('stores duration and position during playback, and clears the position at the end', async () => {
    const player = await startPlaying('C')
    const readFile = () => getFile(player.library, { fileId: player.files.C.id })
    await player.sendEngineEvent('onLoad', { durationMs: HOUR_MS })
    await player.sendEngineEvent('onProgress', { positionMs: 60_000, durationMs: HOUR_MS })
    expect(await readFile()).toMatchObject({ durationMs: HOUR_MS, positionMs: 60_000 })
    await player.sendEngineEvent('onEnd')
    expect((await readFile()).positionMs).toBeNull()
  })
})

describe('sleep timer', () => {
  async function startWithTimer () {
    const player = await startPlaying('A')
    const startMs = Date.now()
    const setElapsedTime = elapsedMs => { player.library.getTime = () => startMs + elapsedMs }
    setElapsedTime(0)
    await player.dispatch(startSleepTimer(HOUR_MS))
    return { ...player, setElapsedTime }
  }

  test.each([[HOUR_MS - 1, 'A'], [HOUR_MS, null]])('on a progress event after %i ms, with no timer firing, the playing track is %s', async (elapsedMs, expectedTitle) => {
    const player = await startWithTimer()
    player.setElapsedTime(elapsedMs)
    await player.sendEngineEvent('onProgress', { positionMs: 250, durationMs: 1000 })
    expect(player.getPlayingTitle()).toBe(expectedTitle)
  })

  test('one that expired during a pause does not stop the next playback', async () => {
    const player = await startWithTimer()
    await player.dispatch(pauseAudio())
    player.setElapsedTime(2 * HOUR_MS)
    await player.dispatch(resumeAudio())
    await player.sendEngineEvent('onProgress', { positionMs: 250, durationMs: 1000 })
    expect(player.getPlayingTitle()).toBe('A')
  })

  test('at the end of the track, cues the next one without starting the engine', async () => {
    const player = await startPlaying('A')
    await player.dispatch(setSleepTimer({ type: 'endOfTrack' }))
    await player.sendEngineEvent('onEnd')
    expect([player.getEngine(), player.getAudio()]).toMatchObject([null, { file: { name: 'B.wav' }, sleepTimer: null }])
  })
})
