// Android audio goes through module calls, since no view is mounted or updated while the screen is locked.

import { readFileSync } from 'node:fs'
import { act, render, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'

import { MediaView } from '#src/platform/media-view.js'

jest.mock('#src/platform/file-system.js', () => ({}))

const PATCH = readFileSync('patches/react-native-vlc-media-player+1.0.98.patch', 'utf8')

let calls
let playerId

// The double has exactly the methods of the Java module, and checks their argument counts.
function createNativeModule () {
  return Object.fromEntries([...PATCH.matchAll(/@ReactMethod\n\+\s+public void (\w+)\((.*)\)/g)].map(([, name, parameters]) => [name, (...args) => {
    expect(args).toHaveLength(parameters.split(',').filter(Boolean).length)
    if (name === 'open') playerId = args.shift()
    calls.push([name, ...args])
  }]))
}

const createElement = props => <MediaView key={props.path} playsInBackground isPaused={false} {...props} />

function sendEvent (type, fields) {
  act(() => { DeviceEventEmitter.emit('VLCAudioPlayerEvent', { playerId, type, currentTime: 0, duration: 20_000, ...fields }) })
}

beforeEach(() => {
  calls = []
  NativeModules.VLCAudioPlayer = createNativeModule()
  jest.replaceProperty(Platform, 'OS', 'android')
})

test('plays without a view', () => {
  render(createElement({ path: '/a.flac' }))
  expect([screen.toJSON(), calls[0]]).toEqual([null, ['open', '/a.flac']])
})

test('applies rate, start position and pause after the first time event', () => {
  render(createElement({ path: '/a.flac', rate: 1.5, startPositionMs: 5000, isPaused: true }))
  calls = []
  sendEvent('TimeChanged', { currentTime: 120 })
  expect(calls).toEqual([['setPaused', true], ['setRate', 1.5], ['seek', expect.closeTo(0.25)]])
})

test('releases a file before it opens the next', () => {
  render(createElement({ path: '/a.flac' }))
  calls = []
  screen.rerender(createElement({ path: '/b.flac' }))
  expect(calls.slice(0, 2)).toEqual([['release'], ['open', '/b.flac']])
})

test('ignores a late event of the previous file', () => {
  const onEnd = jest.fn()
  render(createElement({ path: '/a.flac' }))
  screen.rerender(createElement({ path: '/b.flac', onEnd }))
  sendEvent('Ended', { playerId: playerId - 1 })
  expect(onEnd).not.toHaveBeenCalled()
})

test.each([[20_000, 'onEnd'], [0, 'onError']])('an end with duration %i calls %s', (duration, handlerName) => {
  const handler = jest.fn()
  render(createElement({ path: '/a.flac', [handlerName]: handler }))
  sendEvent('Playing', { duration })
  sendEvent('Ended', { duration })
  expect(handler).toHaveBeenCalledTimes(1)
})
