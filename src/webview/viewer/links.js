// Makes a document's links inert. The page never navigates: a tap scrolls to an anchor or is reported to the app.

import { scrollToTop } from './scroller.js'

// DOMPurify prefixes the ids of a document with this.
const SANITIZED_ID_PREFIX = 'user-content-'

// Without href there is nothing to follow, by tap, long press, drag or keyboard.
export function deactivateLinks (root) {
  for (const link of root.querySelectorAll('a[href]')) {
    link.dataset.url = link.getAttribute('href')
    link.removeAttribute('href')
    link.setAttribute('role', 'link')
  }
}

// The anchor that GitHub derives from a heading.
const getHeadingSlug = heading => heading.textContent.trim().toLowerCase().replace(/[^\p{L}\p{N}\s_-]/gu, '').replace(/\s/g, '-')

function findAnchor (name) {
  return document.getElementById(name) ?? document.getElementById(SANITIZED_ID_PREFIX + name) ??
    Array.from(document.querySelectorAll('h1, h2, h3, h4, h5, h6')).find(heading => [getHeadingSlug(heading), encodeURIComponent(getHeadingSlug(heading))].includes(name))
}

export function handleLinkTaps (onExternalLink) {
  document.addEventListener('click', event => {
    const link = event.target.closest('a')
    if (link === null) return
    event.preventDefault()
    const { url } = link.dataset
    if (url === undefined) return
    if (!url.startsWith('#')) return onExternalLink(url)
    const anchor = findAnchor(url.slice(1))
    if (anchor) scrollToTop(link.closest('.scroller'), anchor)
  }, { capture: true })
}
