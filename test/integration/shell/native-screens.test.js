// Visits the app's screens with React Native's own components and web globals, which the preview replaces.

import { act, configure, fireEvent, render, screen } from '@testing-library/react-native'
import { Dimensions, Platform } from 'react-native'

import { App } from '#src/app.js'
import { addCollectionFiles } from '#src/core/collections/collection-files.js'
import { createCollection } from '#src/core/collections/edit-collections.js'
import { applyOpacity, playerColors } from '#src/styles/palette.js'
import { buildZip } from '#test/support/build-zip.js'
import { createTestDirectory, importTestFile } from '#test/support/create-test-library.js'
import { createTestStore } from '#test/support/create-test-store.js'

const HIDDEN = { includeHiddenElements: true }
const PORTRAIT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }
const LANDSCAPE_WINDOW = { ...PORTRAIT_WINDOW, width: 844, height: 390 }

const FILES = [
  { name: 'notes.txt', content: 'quarterly a=b&c report' },
  { name: 'notes copy.txt', content: 'quarterly a=b&c report' },
  { name: 'film.mkv' },
  { name: 'song.mp3' },
  { name: 'photo.jpg' },
  { name: 'paper.pdf' },
  { name: 'model.sketch' },
  { name: 'bundle.zip', content: buildZip([{ name: 'readme.txt', content: 'text' }]) }
]

// A step is the accessibility label of a control to press, or a function.
const longPressControl = label => async () => fireEvent(await screen.findByLabelText(label), 'longPress')
const typeText = (label, text) => async () => fireEvent.changeText(await screen.findByLabelText(label), text)
const loadMedia = async () => fireEvent(await screen.findByTestId('media', HIDDEN), 'load', { durationMs: 60_000, audioTracks: [], textTracks: [] })
const rotateToLandscape = () => act(() => Dimensions.set({ window: LANDSCAPE_WINDOW }))

const FILE_MENU_LABEL = 'Actions for notes.txt'
const OPEN_TRACK_SHEET = [/^film\.mkv,/, loadMedia, /^Subtitles: Off/]

// [screen name, steps, a text that the last screen shows]
const VISITS = [
  ['a directory as a list and a grid', ['Browse', /^Work,/, /^Sort by/, 'Close', 'Show as grid'], 'plan.md'],
  ['a collection', ['Browse', /^Reading,/], 'notes.txt'],
  ['search results', ['Search', 'Filter by type', 'Text', typeText('Search files', 'a=b&c')], 'Content matches'],
  ['the duplicates', ['Storage', 'Review', /^Keep one/], '1 selected'],
  ['the settings and the vault', ['Settings', 'Use vault', /^Open vault/], 'The vault is empty'],
  ['the Inbox', [], 'Today'],
  ['the Browse tab', ['Browse'], 'Reading'],
  ['the Storage tab', ['Storage'], 'Largest files'],
  ['the Settings tab', ['Settings'], 'Version'],
  ['the selection bar', [longPressControl(/^notes\.txt,/), 'More'], 'Compress'],
  ['the item menu', [FILE_MENU_LABEL], 'Add to collection'],
  ['the Info sheet', [FILE_MENU_LABEL, 'Info'], 'Where'],
  ['the rename dialog', [FILE_MENU_LABEL, 'Rename'], 'Rename file'],
  ['the directory picker', [FILE_MENU_LABEL, 'Move'], 'Move to…'],
  ['the collection picker', [FILE_MENU_LABEL, 'Add to collection'], 'New collection'],
  ['an archive', [/^bundle\.zip,/], 'Extract here'],
  ['a document', [/^notes\.txt,/, 'Find in document'], 'Text · 22 B'],
  ['an image', [/^photo\.jpg,/], '9 B'],
  ['a PDF', [/^paper\.pdf,/], 'Opening…'],
  ['an unsupported file', [/^model\.sketch,/], 'No preview'],
  ['the audio player', [/^song\.mp3,/, loadMedia, /^Speed,/], 'Speed'],
  ['the video track sheet', OPEN_TRACK_SHEET, 'Delay'],
  ['the video side panel', [rotateToLandscape, ...OPEN_TRACK_SHEET], 'Delay']
]

configure({ asyncUtilTimeout: 20_000 })

async function renderApp (os) {
  const createNativeView = testID => ({ style, onLoad }) => <native-view testID={testID} style={style} onLoad={onLoad} />
  const { store, library } = await createTestStore({
    os,
    thumbnailer: { createThumbnail: async () => { throw new Error('createThumbnail: the fixture is not decodable') } },
    ImageView: createNativeView('image'),
    MediaView: createNativeView('media'),
    PdfView: createNativeView('pdf'),
    WebView: createNativeView('web')
  })
  const files = []
  for (const file of FILES) files.push(await importTestFile(library, file))
  await importTestFile(library, { name: 'plan.md', directoryId: (await createTestDirectory(library, 'Work')).id })
  const collection = await createCollection(library, { name: 'Reading' })
  await addCollectionFiles(library, { collectionId: collection.id, fileIds: [files[0].id] })
  render(<App store={store} library={library} />)
}

async function runSteps (steps) {
  for (const step of steps) {
    if (typeof step === 'function') await step()
    else fireEvent.press((await screen.findAllByLabelText(step)).at(-1))
  }
}

// Fabric reports these as errors, and the test renderer does not.
function listStringsOutsideText ({ type, children }) {
  if (type === 'Text') return []
  return (children ?? []).flatMap(child => typeof child === 'string' ? [child] : listStringsOutsideText(child))
}

let consoleErrors

// Installs React Native's partial URLSearchParams and AbortController over those of Node, as a launch does.
beforeAll(() => { require('react-native/Libraries/Core/setUpXHR') })

beforeEach(() => {
  Dimensions.set({ window: PORTRAIT_WINDOW })
  consoleErrors = []
  // Background work, such as indexing, renders between the steps, where no act() can enclose it.
  jest.spyOn(console, 'error').mockImplementation((...parts) => /not wrapped in act/.test(parts[0]) || consoleErrors.push(parts.join(' ')))
})

afterEach(() => { jest.restoreAllMocks() })

describe.each(['ios', 'android'])('on %s', os => {
  test.each(VISITS)('shows %s with no console error', async (screenName, steps, expectedText) => {
    jest.replaceProperty(Platform, 'OS', os)
    await renderApp(os)
    await runSteps(steps)
    await screen.findAllByText(expectedText)
    expect([...consoleErrors, ...listStringsOutsideText(screen.toJSON())]).toEqual([])
  })
})

test('runs on the URLSearchParams and AbortSignal of React Native', () => {
  expect([new URLSearchParams('a=b=c').get('a'), AbortSignal.prototype.throwIfAborted]).toEqual(['b', undefined])
})

test('a sheet without a scrim has a backdrop that stops the gestures of Android', async () => {
  await renderApp('android')
  await runSteps(OPEN_TRACK_SHEET)
  expect(await screen.findByTestId('scrim', HIDDEN)).toHaveStyle({ backgroundColor: applyOpacity(playerColors.surface, 0.01) })
})
