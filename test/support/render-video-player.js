// Renders the app on a video, with a MediaView that records its props and lets the test send the engine's events.

import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { useEffect } from 'react'

import { App } from '#src/app.js'
import { getViewerPath } from '#src/hooks/route-paths.js'
import { api } from '#src/store/api.js'

import { importTestFile } from './create-test-library.js'
import { createTestStore } from './create-test-store.js'

// The first subtitle file loads the conversion worker's libraries.
configure({ asyncUtilTimeout: 30_000 })

export const DURATION_MS = 600_000

export const LOAD_EVENT = {
  durationMs: DURATION_MS,
  videoSize: { width: 1280, height: 720 },
  audioTracks: [{ id: 1, name: 'Track 1 - [English]' }, { id: 2, name: 'Commentary - [English]' }],
  textTracks: [{ id: 3, name: 'Track 1 - [French]' }]
}

export async function pressButton (label) {
  const button = await screen.findByLabelText(label)
  await act(async () => { fireEvent.press(button) })
}

const hasPendingQuery = store => Object.values(store.getState()[api.reducerPath].queries).some(query => query.status === 'pending')

const waitUntilLoaded = store => waitFor(() => {
  expect(hasPendingQuery(store)).toBe(false)
  expect(screen.queryAllByTestId('transcript-skeleton').length).toBe(0)
})

function createRecordingEngine () {
  const engine = {
    props: null,
    mountCount: 0,
    textTrackIds: [],
    emit: (eventName, payload) => act(async () => engine.props[eventName](payload)),
    reportPosition: positionMs => engine.emit('onProgress', { positionMs, durationMs: DURATION_MS })
  }

  function VideoView (props) {
    useEffect(() => { engine.props = props })
    useEffect(() => { engine.textTrackIds.push(props.textTrackId) }, [props.textTrackId])
    useEffect(() => {
      engine.mountCount++
      return () => { engine.props = null }
    }, [])
    return null
  }

  return { engine, MediaView: props => props.isVideo ? <VideoView {...props} /> : null }
}

// `files` is [{ name, content? }], of which the first is opened. `prepare({ library, store, files })` may return the
// viewer's { position }. Returns { engine, files, library, platform, store } once the engine has loaded.
export async function renderVideoPlayer ({ files: descriptions, prepare, ...platformOptions }) {
  const { engine, MediaView } = createRecordingEngine()
  const { store, library, platform } = await createTestStore({ MediaView, ...platformOptions })
  const files = []
  for (const description of descriptions) files.push(await importTestFile(library, description))
  const viewState = await prepare?.({ library, store, files })

  render(<App store={store} library={library} initialPath={getViewerPath(files[0].id, viewState ?? {})} />)
  await waitFor(() => expect(engine.props).not.toBeNull())
  await engine.emit('onLoad', LOAD_EVENT)
  await waitUntilLoaded(store)
  return { engine, files, library, platform, store }
}
