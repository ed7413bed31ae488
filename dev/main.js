// The preview's entry point: renders the app on stand-ins.
// ?library=empty starts without the sample library, ?os=android simulates Android, and ?route= sets the first route.

import { createRoot } from 'react-dom/client'

import { App } from '#src/app.js'
import { TextPrimitivesContext } from '#src/components/common/text-primitives.js'
import { createLibrary } from '#src/core/library/create-library.js'
import { openLibrary } from '#src/core/library/open-library.js'
import { createStore } from '#src/store/create-store.js'

import { createControls } from './controls.js'
import { createBrowserPlatform } from './create-browser-platform.js'
import { renderFrame, shouldRenderFrame } from './frame/render-frame.js'
import { createInspector } from './inspector.js'
import { loadSampleLibrary } from './sample-library/load-sample-library.js'
import { browserTextPrimitives } from './stand-ins/browser/text/text-primitives.js'

async function installSampleLibrary (platform) {
  const library = createLibrary(platform)
  await openLibrary(library)
  await loadSampleLibrary(library)
}

async function startApp () {
  const parameters = new URLSearchParams(window.location.search)
  const platform = await createBrowserPlatform({ os: parameters.get('os') ?? 'ios' })
  const controls = createControls(platform)
  if (parameters.get('library') !== 'empty') await installSampleLibrary(platform)
  await window.beforeSheafLaunch?.(controls)

  const { store, library } = createStore(platform)
  window.sheaf = { platform, controls, store, library, ...createInspector({ store, library }) }
  createRoot(document.getElementById('root')).render(
    <TextPrimitivesContext value={browserTextPrimitives}>
      <App store={store} library={library} initialPath={parameters.get('route') ?? undefined} />
    </TextPrimitivesContext>
  )
}

if (shouldRenderFrame()) renderFrame()
else startApp()
