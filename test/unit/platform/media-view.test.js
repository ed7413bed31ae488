// Runs the adapter over the wrapper's real JavaScript; only the native view is replaced.

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, NativeModules, Platform, StyleSheet } from 'react-native'

import { MediaView } from '#src/platform/media-view.js'
import { assertLocalMedia } from '#src/platform/vlc/assert-local-media.js'
import { AUDIO_TRACKS, DURATION_MS, SEQUENCES, TEXT_TRACKS, VIDEO_SIZE } from '#test/support/vlc-event-sequences.js'

jest.mock('#src/platform/vlc/assert-local-media.js', () => ({ assertLocalMedia: jest.fn() }))

const PATH = '/store/my #1?/é%20.mkv'

async function renderMediaView (initialProps) {
  const handlers = { onLoad: jest.fn(), onProgress: jest.fn(), onPlayingChange: jest.fn(), onEnd: jest.fn(), onError: jest.fn() }
  const createElement = props => <MediaView path={PATH} isVideo isPaused={false} {...handlers} {...initialProps} {...props} />
  render(createElement())
  await act(async () => {})
  return { ...handlers, update: props => screen.rerender(createElement(props)) }
}

const getNativeProps = () => screen.UNSAFE_getByType('RCTVLCPlayer').props

// Fabric delivers queued events in one batch, with no render between them.
function sendEvents (...sequences) {
  act(() => sequences.flat().forEach(([propName, nativeEvent]) => getNativeProps()[propName]({ nativeEvent })))
}

const advanceTime = durationMs => act(() => jest.advanceTimersByTime(durationMs))

beforeEach(() => {
  jest.useFakeTimers()
  assertLocalMedia.mockResolvedValue()
  NativeModules.SheafMediaSession = { setForegroundPlaying () {}, addListener () {}, removeListeners () {} }
})
afterEach(() => {
  jest.restoreAllMocks()
  jest.useRealTimers()
})

describe.each([
  ['ios', 'file:///store/my%20%231%3F/%C3%A9%2520.mkv', 'file:///cache/a.ass'],
  ['android', PATH, '/cache/a.ass']
])('on %s', (os, expectedUri, expectedSubtitleUri) => {
  const { open, load, progress, pause, end, randomBytes, missingFile, errorState } = SEQUENCES[os]

  async function renderLoadedView (props) {
    const view = await renderMediaView(props)
    sendEvents(open, load())
    return view
  }

  beforeEach(() => { jest.replaceProperty(Platform, 'OS', os) })

  test('passes the path in the form that the native view parses', async () => {
    await renderMediaView()
    expect(getNativeProps().source.uri).toBe(expectedUri)
  })

  test('disables subtitle detection with an option that Android does not drop', async () => {
    await renderMediaView()
    const { initType, initOptions } = getNativeProps().source
    expect([initType, initOptions.slice(0, -1)]).toEqual([2, expect.arrayContaining(['--no-sub-autodetect-file'])])
  })

  test('keeps the content of a frozen source across renders', async () => {
    const view = await renderLoadedView()
    const source = Object.freeze(getNativeProps().source)
    view.update({ rate: 2, isPaused: true })
    expect(getNativeProps().source).toEqual(source)
  })

  test('reports one load, without the "Disable" tracks, through to the end', async () => {
    const { onLoad } = await renderLoadedView()
    sendEvents(end)
    expect(onLoad.mock.calls).toEqual([[{ durationMs: DURATION_MS, videoSize: VIDEO_SIZE, audioTracks: AUDIO_TRACKS, textTracks: TEXT_TRACKS }]])
  })

  test.each([
    ['a portrait recording', { width: 1920, height: 1080, orientation: 5, sarNum: 1, sarDen: 1 }, { width: 1080, height: 1920 }],
    ['an upside-down recording', { width: 1920, height: 1080, orientation: 3, sarNum: 0, sarDen: 0 }, { width: 1920, height: 1080 }],
    ['an anamorphic DVD', { width: 720, height: 576, orientation: 0, sarNum: 64, sarDen: 45 }, { width: 1024, height: 576 }]
  ])('reports the displayed size of %s', async (_, videoSize, expectedSize) => {
    const { onLoad } = await renderMediaView()
    sendEvents([['onVideoLoad', { duration: DURATION_MS, videoSize }]])
    expect(onLoad.mock.lastCall[0].videoSize).toEqual(expectedSize)
  })

  test('reports the load again when a subtitle file appends a track', async () => {
    const { onLoad } = await renderLoadedView()
    sendEvents(load([...TEXT_TRACKS, { id: 5, name: 'Track 3' }]))
    expect(onLoad.mock.lastCall[0].textTracks.at(-1)).toEqual({ id: 5, name: 'Track 3' })
  })

  test('withholds pause, rate, tracks, subtitles and the start position until the load', async () => {
    await renderMediaView({ isPaused: true, rate: 2, audioTrackId: 2, textTrackId: 3, subtitlePath: '/cache/a.ass', startPositionMs: 5000 })
    const getPlaybackProps = () => ['paused', 'rate', 'audioTrack', 'textTrack', 'subtitleUri', 'seek'].map(name => getNativeProps()[name])
    sendEvents(open)
    expect(getPlaybackProps()).toEqual([false, undefined, undefined, undefined, undefined, -1])
    sendEvents(load())
    expect(getPlaybackProps()).toEqual([true, 2, 2, 3, expectedSubtitleUri, expect.closeTo(0.25)])
  })

  test('never removes a native prop', async () => {
    const view = await renderLoadedView({ audioTrackId: 0, subtitlePath: '/cache/a.ass' })
    view.update({ audioTrackId: null, subtitlePath: null })
    expect(getNativeProps()).toMatchObject({ audioTrack: 0, subtitleUri: expectedSubtitleUri })
  })

  test('changes the seek prop for a repeated target', async () => {
    const view = await renderLoadedView({ seekRequest: { positionMs: 10_000 } })
    const firstFraction = getNativeProps().seek
    view.update({ seekRequest: { positionMs: 10_000 } })
    expect(getNativeProps().seek).not.toBe(firstFraction)
    expect(Math.fround(getNativeProps().seek)).toBe(0.5)
  })

  test.each([[-5000, 0], [99_000, 1]])('clamps a seek to %i ms into the range that the native view accepts', async (positionMs, expectedFraction) => {
    await renderLoadedView({ seekRequest: { positionMs } })
    expect(getNativeProps().seek).toBeCloseTo(expectedFraction)
    expect(Math.floor(getNativeProps().seek)).toBe(0)
  })

  test('reports the target of a seek at once and drops times that predate it', async () => {
    const view = await renderLoadedView()
    view.update({ seekRequest: { positionMs: 15_000 } })
    sendEvents(progress(250), progress(15_040))
    expect(view.onProgress.mock.calls.map(([{ positionMs }]) => positionMs)).toEqual([15_000, 15_040])
  })

  test('throttles 100 time events a second to about 4', async () => {
    const { onProgress } = await renderLoadedView()
    for (let positionMs = 0; positionMs < 2000; positionMs += 10) {
      sendEvents(progress(positionMs))
      advanceTime(10)
    }
    expect(onProgress).toHaveBeenCalledTimes(9)
  })

  test('reports playing at the load and a pause by the system', async () => {
    const { onPlayingChange } = await renderLoadedView()
    sendEvents(pause)
    expect(onPlayingChange.mock.calls).toEqual([[true], [false]])
  })

  test('can resume, with no timeout, after the system paused it before the load', async () => {
    const view = await renderMediaView()
    sendEvents(open, pause)
    view.update({ isPaused: true })
    advanceTime(60_000)
    expect([getNativeProps().paused, view.onError.mock.calls]).toEqual([true, []])
  })

  test.each([['after a load', true], ['of a file shorter than the polling interval', false]])('reports the end once %s', async (_, hasLoadEvent) => {
    const { onEnd, onError } = await renderMediaView()
    sendEvents(open, hasLoadEvent ? load() : [], end.slice(-2))
    expect([onEnd.mock.calls.length, onError.mock.calls.length]).toEqual([1, 0])
  })

  test.each([
    ['random bytes', randomBytes],
    ['a missing file', missingFile],
    ['the error state during playback', [...open, ...load(), ...errorState]]
  ])('fails once for %s', async (_, sequence) => {
    const { onEnd, onError } = await renderMediaView()
    sendEvents(sequence)
    advanceTime(60_000)
    expect([onEnd.mock.calls.length, onError.mock.calls.length]).toEqual([0, 1])
  })

  test('fails when no load arrives', async () => {
    const { onError } = await renderMediaView()
    sendEvents(open)
    advanceTime(15_000)
    expect(onError.mock.lastCall[0].message).toMatch('no load event')
  })

  test('covers its frame in fill mode without changing the aspect ratio', async () => {
    await renderLoadedView({ fitMode: 'fill' })
    fireEvent(screen.getByTestId('media-view'), 'layout', { nativeEvent: { layout: { width: 720, height: 720 } } })
    expect(StyleSheet.flatten(getNativeProps().style)).toMatchObject({ width: 1280, height: 720 })
  })
})

test('ignores an iOS codec dialog during playback', async () => {
  const { onError } = await renderMediaView()
  sendEvents(SEQUENCES.ios.load(), [['onVideoError', { title: 'Codec not supported', message: 'VLC could not decode the format "mlp "' }]])
  expect(onError).not.toHaveBeenCalled()
})

test('reports a call or unplugged headphones as a pause', async () => {
  const { onPlayingChange } = await renderMediaView()
  act(() => { DeviceEventEmitter.emit('SheafAudioInterruption') })
  expect(onPlayingChange.mock.calls).toEqual([[false]])
})

test('fails on iOS without mounting the native view for a stream manifest', async () => {
  assertLocalMedia.mockRejectedValue(new Error('stream manifest'))
  const { onError } = await renderMediaView()
  expect([screen.toJSON(), onError.mock.calls]).toEqual([null, [[new Error('stream manifest')]]])
})
