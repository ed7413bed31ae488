// On a desktop, shows the app in a phone frame with the controls panel beside it.

import { createControlsPanel } from './controls-panel.js'
import { createPhone } from './phone.js'
import './frame.css'

const MIN_WINDOW_WIDTH = 900

export function shouldRenderFrame () {
  const isDisabled = new URLSearchParams(window.location.search).get('frame') === 'off'
  return window.top === window && window.innerWidth >= MIN_WINDOW_WIDTH && !isDisabled
}

export function renderFrame () {
  const phone = createPhone(window.location.href)
  const root = document.getElementById('root')
  root.className = 'stage'
  root.append(phone.element, createControlsPanel(phone))
}
