// The audio engine on a real store and library, with a MediaView whose events the test sends.

import { act, render, screen } from '@testing-library/react-native'

import { createWav } from '#dev/automation/create-wav.js'
import { AudioEngine } from '#src/components/audio/audio-engine.js'
import { INBOX_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { AppProvider } from '#src/hooks/app-context.js'
import { selectAudio } from '#src/store/audio/slice.js'
import { playAudio } from '#src/store/audio/thunks.js'

import { importTestFile } from './create-test-library.js'
import { createTestStore } from './create-test-store.js'

function MediaView () {
  return null
}

// The stand-ins settle within one turn of the event loop.
export const runAndSettle = operation => act(async () => {
  await operation()
  await new Promise(resolve => setTimeout(resolve, 20))
})

/** Imports "<title>.wav" for each title, and a text file that no queue may hold. */
export async function renderAudioEngine ({ titles = ['A', 'B', 'C'], directoryId = INBOX_DIRECTORY_ID } = {}) {
  const { store, library, platform } = await createTestStore({ MediaView })
  const files = {}
  for (const title of titles) {
    const content = createWav({ title, artist: 'Artist', pictureBytes: [1, 2, 3] })
    files[title] = await importTestFile(library, { name: `${title}.wav`, content, directoryId })
  }
  await importTestFile(library, { name: 'A notes.txt', directoryId })
  render(<AppProvider store={store} library={library}><AudioEngine /></AppProvider>)

  const listing = { source: { type: 'directory', directoryId }, sortKey: 'name', sortDirection: 'asc' }
  const getAudio = () => selectAudio(store.getState())
  const getEngine = () => screen.UNSAFE_queryByType(MediaView)
  const dispatch = action => runAndSettle(() => store.dispatch(action))
  const findTitle = predicate => titles.find(title => predicate(files[title]))

  return {
    store,
    library,
    platform,
    files,
    getAudio,
    getEngine,
    dispatch,
    play: file => dispatch(playAudio({ file, listing })),
    sendCommand: (type, fields) => runAndSettle(() => platform.mediaSession.sendCommand({ type, ...fields })),
    // As the adapter does, reports a pause just before an end or an error.
    sendEngineEvent: (name, payload) => runAndSettle(() => {
      const { props } = getEngine()
      if (name === 'onEnd' || name === 'onError') props.onPlayingChange(false)
      props[name](payload)
    }),
    getQueueTitles: () => getAudio().queue.fileIds.map(fileId => findTitle(file => file.id === fileId)),
    getPlayingTitle () {
      const { path, isPaused } = getEngine()?.props ?? {}
      return (!isPaused && findTitle(file => library.paths.getFilePath(file) === path)) || null
    }
  }
}
