// Turns a document's HTML into inert, themeable content: no script, no remote resource, no live link.

import DOMPurify from 'dompurify'

import { createElement } from './create-element.js'
import { deactivateLinks } from './links.js'

const PURIFY_OPTIONS = {
  USE_PROFILES: { html: true },
  FORBID_TAGS: ['style', 'form', 'button', 'select', 'textarea', 'audio', 'video', 'source', 'track', 'map', 'area', 'dialog', 'marquee', 'template'],
  FORBID_ATTR: ['srcset', 'background', 'poster', 'bgcolor', 'color', 'face', 'popover'],
  ADD_ATTR: ['data-line'],
  ALLOW_DATA_ATTR: false,
  SANITIZE_NAMED_PROPS: true,
  // The result stays in an inert document, where images do not load, until it is attached.
  RETURN_DOM_FRAGMENT: true
}

const KEPT_STYLE_PROPERTIES = ['text-align', 'font-weight', 'font-style', 'text-decoration-line', 'direction']
const BODY_FONT_SIZE_PT = 11
const MIN_CHROMA = 64

// The hue in degrees, or null for black, white and grey, which follow the theme.
function getHue (cssColor) {
  const [red, green, blue] = cssColor.match(/^rgba?\((\d+), (\d+), (\d+)/)?.slice(1).map(Number) ?? [0, 0, 0]
  if (Math.max(red, green, blue) - Math.min(red, green, blue) < MIN_CHROMA) return null
  return Math.round(Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180 / Math.PI)
}

// Keeps emphasis, relative size and hue. Fixed colours and fonts would be unreadable in one theme or text size.
function restyle (element) {
  const { style } = element
  const keptStyles = KEPT_STYLE_PROPERTIES.map(name => [name, style.getPropertyValue(name)])
  const sizePt = style.fontSize.endsWith('pt') ? parseFloat(style.fontSize) : null
  const hue = getHue(style.color)
  element.removeAttribute('style')
  for (const [name, value] of keptStyles) style.setProperty(name, value)
  if (sizePt !== null) style.fontSize = `${Math.min(Math.max(sizePt / BODY_FONT_SIZE_PT, 0.8), 1.8)}rem`
  if (hue !== null) style.color = `hsl(${hue}, 70%, var(--tint-lightness))`
}

export function sanitizeHtml (html) {
  const fragment = DOMPurify.sanitize(html, PURIFY_OPTIONS)
  const forEachMatch = (selector, update) => fragment.querySelectorAll(selector).forEach(update)
  forEachMatch('[class]:not([class^="hljs-"])', element => element.removeAttribute('class'))
  forEachMatch('[style]', restyle)
  forEachMatch('input:not([type="checkbox"])', input => input.remove())
  forEachMatch('input', checkbox => { checkbox.disabled = true })
  forEachMatch('img:not([src^="data:"])', image => image.replaceWith(createElement('span', { className: 'missing-image' }, [image.alt || 'Image'])))
  forEachMatch(':is(p, h1, h2, h3, h4, h5, h6, ul, ol, blockquote, table):not([dir], li *, blockquote *)', element => { element.dir = 'auto' })
  forEachMatch('table', table => {
    const frame = fragment.ownerDocument.createElement('div')
    frame.className = 'table-frame'
    table.replaceWith(frame)
    frame.append(table)
  })
  deactivateLinks(fragment)
  return fragment
}
