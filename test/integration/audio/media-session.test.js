import { screen } from '@testing-library/react-native'

import { setAudioRate } from '#src/store/audio/slice.js'
import { renderAudioEngine, runAndSettle } from '#test/support/render-audio-engine.js'

let player
let getNowPlaying

beforeEach(async () => {
  player = await renderAudioEngine()
  getNowPlaying = player.platform.mediaSession.getNowPlaying
  await player.play(player.files.B)
  await runAndSettle(() => player.platform.appState.setState('background'))
  // Animation frames stop with the screen.
  jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation(() => 0)
})

afterEach(() => jest.restoreAllMocks())

test('publishes the tags, the cover and the rate', async () => {
  await player.dispatch(setAudioRate(1.5))
  expect(getNowPlaying()).toMatchObject({ title: 'B', artist: 'Artist', rate: 1.5, isPlaying: true, hasNext: true })
  expect([...player.platform.fileSystem.getBytes(getNowPlaying().artworkPath)]).toEqual([1, 2, 3])
})

test.each([['next', 'C'], ['previous', 'A']])('%s plays and publishes %s', async (type, expectedTitle) => {
  await player.sendCommand(type)
  expect([player.getPlayingTitle(), getNowPlaying().title]).toEqual([expectedTitle, expectedTitle])
})

test('pause and play reach the engine and the session', async () => {
  await player.sendCommand('pause')
  expect([player.getPlayingTitle(), getNowPlaying().isPlaying]).toEqual([null, false])
  await player.sendCommand('play')
  expect([player.getPlayingTitle(), getNowPlaying().isPlaying]).toEqual(['B', true])
})

test('seek reaches the engine and the session', async () => {
  await player.sendCommand('seek', { positionMs: 600 })
  expect([player.getEngine().props.seekRequest.positionMs, getNowPlaying().positionMs]).toEqual([600, 600])
})

test('stop releases the engine and clears the session', async () => {
  await player.sendCommand('stop')
  expect([player.getEngine(), getNowPlaying()]).toEqual([null, null])
})

test('stays in the playing state between two tracks, so that Android keeps the foreground service', async () => {
  const update = jest.spyOn(player.platform.mediaSession, 'update')
  const clear = jest.spyOn(player.platform.mediaSession, 'clear')
  await player.sendEngineEvent('onEnd')
  expect([...new Set(update.mock.calls.map(([{ isPlaying }]) => isPlaying)), clear.mock.calls.length]).toEqual([true, 0])
})

test('publishes the duration that the engine reports', async () => {
  await player.sendEngineEvent('onProgress', { positionMs: 250, durationMs: 7000 })
  expect(getNowPlaying().durationMs).toBe(7000)
})

test('is not updated by a progress event', async () => {
  await player.sendEngineEvent('onLoad', { durationMs: 1000 })
  const update = jest.spyOn(player.platform.mediaSession, 'update')
  await player.sendEngineEvent('onProgress', { positionMs: 250, durationMs: 1000 })
  expect(update).not.toHaveBeenCalled()
})

test('closes the track when the tree unmounts with its Android activity', () => {
  screen.unmount()
  expect([player.getAudio().file, getNowPlaying()]).toEqual([null, null])
})
