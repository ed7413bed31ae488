// The phone's entry point: renders the app on the native platform.

import { AppRegistry } from 'react-native'

import { App } from '#src/app.js'
import { appState } from '#src/platform/app-state.js'
import { archiver } from '#src/platform/archiver.js'
import { authenticator } from '#src/platform/authenticator.js'
import { backButton } from '#src/platform/back-button.js'
import { conversionWorker } from '#src/platform/conversion-worker.js'
import { database } from '#src/platform/database.js'
import { deviceInfo } from '#src/platform/device-info.js'
import { documentPicker } from '#src/platform/document-picker.js'
import { fileProvider } from '#src/platform/file-provider.js'
import { fileSystem } from '#src/platform/file-system.js'
import { imageCache } from '#src/platform/image-cache.js'
import { ImageView } from '#src/platform/image-view.js'
import { incomingFiles } from '#src/platform/incoming-files.js'
import { mediaSession } from '#src/platform/media-session.js'
import { MediaView } from '#src/platform/media-view.js'
import { monotonicClock } from '#src/platform/monotonic-clock.js'
import { PdfView } from '#src/platform/pdf-view.js'
import { photoPicker } from '#src/platform/photo-picker.js'
import { privacyCover } from '#src/platform/privacy-cover.js'
import { screenControls } from '#src/platform/screen-controls.js'
import { settingsStorage } from '#src/platform/settings-storage.js'
import { shareSheet } from '#src/platform/share-sheet.js'
import { thumbnailer } from '#src/platform/thumbnailer.js'
import { WebView } from '#src/platform/web-view.js'
import { createStore } from '#src/store/create-store.js'

import { name as appName } from './app.json'

// Android can recreate the activity within one process, so the store is created outside the component tree.
const { store, library } = createStore({
  appState,
  archiver,
  authenticator,
  backButton,
  conversionWorker,
  database,
  deviceInfo,
  documentPicker,
  fileProvider,
  fileSystem,
  imageCache,
  incomingFiles,
  mediaSession,
  monotonicClock,
  photoPicker,
  privacyCover,
  screenControls,
  settingsStorage,
  shareSheet,
  thumbnailer,
  ImageView,
  MediaView,
  PdfView,
  WebView
})

function PhoneApp () {
  return <App store={store} library={library} />
}

AppRegistry.registerComponent(appName, () => PhoneApp)
