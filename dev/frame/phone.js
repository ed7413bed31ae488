// The phone: an iframe of the app at 390 x 844, with a status bar, a home indicator and their safe areas.

import { createElement } from './create-element.js'

const SCREENS = {
  portrait: { width: 390, height: 844, insets: '50px 0 28px 0' },
  landscape: { width: 844, height: 390, insets: '0 47px 20px 47px' }
}
// Room for the bezel, the margins and the controls panel.
const RESERVED_WIDTH = 420
const RESERVED_HEIGHT = 56

const STATUS_ICONS = `<svg width="48" height="13" fill="currentColor" aria-hidden="true">
  <path d="M0 9h3v3H0zM4.5 6.5h3V12h-3zM9 4h3v8H9zM13.5 1h3v11h-3zM25 3h17v7H25zM45 4.5h1.5v4H45z"/>
  <rect x="23.5" y="1.5" width="20" height="10" rx="2.5" fill="none" stroke="currentColor"/>
</svg>`

export function createPhone (url) {
  const iframe = createElement('iframe', { src: url, title: 'Sheaf', allow: 'autoplay' })
  const statusBar = createElement('div', { className: 'status-bar', innerHTML: `<span>9:41</span>${STATUS_ICONS}` })
  const screen = createElement('div', { className: 'screen' }, iframe, statusBar, createElement('div', { className: 'home-indicator' }))
  const element = createElement('div', { className: 'phone' }, screen)
  // A page cannot set env(safe-area-inset-*), so this overrides the padding of the element that measures it.
  const insetsStyle = createElement('style', {})
  let orientation = 'portrait'

  function updateLayout () {
    const { width, height, insets } = SCREENS[orientation]
    const scale = Math.min(1, (window.innerWidth - RESERVED_WIDTH) / width, (window.innerHeight - RESERVED_HEIGHT) / height)
    insetsStyle.textContent = `body > [style*="safe-area-inset"] { padding: ${insets} !important }`
    element.dataset.orientation = orientation
    Object.assign(element.style, { width: `${width * scale}px`, height: `${height * scale}px`, borderRadius: `${44 * scale + 10}px` })
    Object.assign(screen.style, { width: `${width}px`, height: `${height}px`, transform: `scale(${scale})` })
  }

  iframe.addEventListener('load', () => iframe.contentDocument.head.append(insetsStyle))
  window.addEventListener('resize', updateLayout)
  updateLayout()

  return {
    element,
    getControls: () => iframe.contentWindow.sheaf.controls,
    getPlatform: () => iframe.contentWindow.sheaf.platform,
    // An array from this window would fail the app's instanceof checks.
    readBytes: async file => new iframe.contentWindow.Uint8Array(await file.arrayBuffer()),
    rotate () {
      orientation = orientation === 'portrait' ? 'landscape' : 'portrait'
      updateLayout()
    }
  }
}
