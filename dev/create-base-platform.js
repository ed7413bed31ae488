// The stand-ins that need no DOM, shared by the preview and the Node tests.

import { createMemoryArchiver } from './stand-ins/archiver.js'
import { createBackButton } from './stand-ins/back-button.js'
import { createMemoryDatabase } from './stand-ins/database.js'
import {
  createCallCounter,
  createFakeAppState,
  createFakeAuthenticator,
  createFakeDeviceInfo,
  createFakeIncomingFiles,
  createFakeMonotonicClock,
  createFakePrivacyCover,
  createMemorySettingsStorage
} from './stand-ins/device.js'
import { createMemoryFileSystem } from './stand-ins/file-system.js'
import { createFakeMediaSession } from './stand-ins/media-session.js'
import { createFakeScreenControls } from './stand-ins/screen-controls.js'
import { createFakeShareSheet } from './stand-ins/share-sheet.js'

export function createBasePlatform ({ sqlite3, os = 'ios' }) {
  const fileSystem = createMemoryFileSystem()
  return {
    fileSystem,
    appState: createFakeAppState(),
    archiver: createMemoryArchiver({ fileSystem }),
    authenticator: createFakeAuthenticator(),
    backButton: createBackButton(),
    database: createMemoryDatabase(sqlite3),
    deviceInfo: createFakeDeviceInfo({ fileSystem, os }),
    fileProvider: createCallCounter('signalChange'),
    imageCache: createCallCounter('clear'),
    incomingFiles: createFakeIncomingFiles(),
    mediaSession: createFakeMediaSession(),
    monotonicClock: createFakeMonotonicClock(),
    privacyCover: createFakePrivacyCover(),
    screenControls: createFakeScreenControls(),
    settingsStorage: createMemorySettingsStorage(),
    shareSheet: createFakeShareSheet({ fileSystem })
  }
}
