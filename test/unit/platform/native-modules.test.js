// The adapters over the app's own native modules, which have one interface on both systems.

import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native'

jest.mock('#src/platform/file-system.js', () => ({ fileSystem: { readBytes: async () => new TextEncoder().encode('#EXTM3U\n') } }))

const createEmitterMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() })

Object.assign(NativeModules, {
  SheafClock: { getTimeMs: async () => 86_400_000 },
  SheafFiles: { signalChange: jest.fn(), ...createEmitterMethods() },
  SheafMediaSession: { update: jest.fn(), clear: jest.fn(), ...createEmitterMethods() },
  SheafPrivacyCover: { setEnabled: jest.fn() },
  SheafThumbnailer: { createThumbnail: jest.fn() }
})
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask')

// The adapters read NativeModules as they load.
const { fileProvider } = require('#src/platform/file-provider.js')
const { incomingFiles } = require('#src/platform/incoming-files.js')
const { mediaSession } = require('#src/platform/media-session.js')
const { monotonicClock } = require('#src/platform/monotonic-clock.js')
const { privacyCover } = require('#src/platform/privacy-cover.js')
const { thumbnailer } = require('#src/platform/thumbnailer.js')

describe('thumbnailer', () => {
  const request = { sourcePath: '/store/files/a.jpg', kind: 'image', outputPath: '/cache/a.jpg', maxSizePx: 126.4 }
  const { createThumbnail } = NativeModules.SheafThumbnailer

  test('reports a value that native code does not know as null', async () => {
    createThumbnail.mockResolvedValue({ width: 3000, height: 4000, durationMs: 0 })

    expect(await thumbnailer.createThumbnail(request)).toEqual({ width: 3000, height: 4000, durationMs: null })
  })

  test('passes a whole number of pixels', async () => {
    createThumbnail.mockResolvedValue({ width: 0, height: 0, durationMs: 0 })

    await thumbnailer.createThumbnail(request)

    expect(createThumbnail).toHaveBeenLastCalledWith({ ...request, maxSizePx: 126 })
  })

  test('keeps a stream manifest with a video extension away from iOS', async () => {
    createThumbnail.mockClear()

    await expect(thumbnailer.createThumbnail({ ...request, kind: 'video' })).rejects.toThrow('stream manifest')

    expect(createThumbnail).not.toHaveBeenCalled()
  })

  test('rejects when the source cannot be decoded', async () => {
    createThumbnail.mockRejectedValue(Object.assign(new Error('createThumbnail: kind image failed'), { code: 'THUMBNAIL_FAILED' }))

    await expect(thumbnailer.createThumbnail(request)).rejects.toMatchObject({ code: 'THUMBNAIL_FAILED' })
  })
})

describe('mediaSession', () => {
  test('replaces null and missing values, on which Android throws', () => {
    mediaSession.update({ title: 'Low Tide', artist: null, artworkPath: null, durationMs: null, isPlaying: true })

    expect(NativeModules.SheafMediaSession.update).toHaveBeenLastCalledWith({
      title: 'Low Tide', artist: '', artworkPath: '', durationMs: 0, positionMs: 0, rate: 1, isPlaying: true, hasPrevious: false, hasNext: false
    })
  })

  test('delivers commands until the listener unsubscribes', () => {
    const listener = jest.fn()
    const unsubscribe = mediaSession.subscribe(listener)

    DeviceEventEmitter.emit('SheafMediaCommand', { type: 'seek', positionMs: 4200 })
    unsubscribe()
    DeviceEventEmitter.emit('SheafMediaCommand', { type: 'pause' })

    expect(listener.mock.calls).toEqual([[{ type: 'seek', positionMs: 4200 }]])
  })

  test('registers a headless task that stays pending', async () => {
    const [[taskKey, getTask]] = registerHeadlessTask.mock.calls

    expect(taskKey).toBe('SheafPlayback')
    expect(await Promise.race([getTask()(), new Promise(resolve => setTimeout(resolve, 0, 'pending'))])).toBe('pending')
  })
})

test('incomingFiles notifies until the listener unsubscribes', () => {
  const listener = jest.fn()
  const unsubscribe = incomingFiles.subscribe(listener)

  DeviceEventEmitter.emit('SheafIncomingFiles', null)
  unsubscribe()
  DeviceEventEmitter.emit('SheafIncomingFiles', null)

  expect(listener.mock.calls).toEqual([[]])
})

test('fileProvider passes no argument, which the native method would reject', () => {
  fileProvider.signalChange({ fileIds: [] })

  expect(NativeModules.SheafFiles.signalChange.mock.calls).toEqual([[]])
})

test('privacyCover passes its state', () => {
  privacyCover.setEnabled(true)

  expect(NativeModules.SheafPrivacyCover.setEnabled).toHaveBeenLastCalledWith(true)
})

test('monotonicClock resolves with the native time', async () => {
  expect(await monotonicClock.getTimeMs()).toBe(86_400_000)
})
