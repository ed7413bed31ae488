// The page's one scrolling element, with a handle to drag through long content.

import { createElement } from './create-element.js'

const MIN_SCREEN_COUNT_FOR_HANDLE = 8
const HANDLE_VISIBLE_MS = 1500

function attachHandle (scroller) {
  const handle = createElement('div', { className: 'scroll-handle', ariaHidden: 'true' })
  const getMaxScrollTop = () => scroller.scrollHeight - scroller.clientHeight
  const getTrackHeight = () => scroller.clientHeight - handle.offsetHeight
  let hideTimerId = null
  let grabOffset = null

  function showHandle () {
    if (scroller.scrollHeight < MIN_SCREEN_COUNT_FOR_HANDLE * scroller.clientHeight) return
    if (grabOffset === null) handle.style.top = `${getTrackHeight() * scroller.scrollTop / getMaxScrollTop()}px`
    handle.classList.add('visible')
    clearTimeout(hideTimerId)
    hideTimerId = setTimeout(() => handle.classList.toggle('visible', grabOffset !== null), HANDLE_VISIBLE_MS)
  }

  handle.onpointerdown = event => {
    grabOffset = event.clientY - handle.offsetTop
    handle.setPointerCapture(event.pointerId)
  }
  handle.onpointermove = event => {
    if (grabOffset === null) return
    const top = Math.min(Math.max(event.clientY - grabOffset, 0), getTrackHeight())
    handle.style.top = `${top}px`
    scroller.scrollTop = getMaxScrollTop() * top / getTrackHeight()
  }
  handle.onlostpointercapture = () => {
    grabOffset = null
    showHandle()
  }
  scroller.addEventListener('scroll', showHandle, { passive: true })
  return handle
}

// Replaces whatever the page showed.
export function mountScroller () {
  const scroller = createElement('main', { className: 'scroller' })
  document.body.replaceChildren(scroller, attachHandle(scroller))
  return scroller
}

export function scrollToTop (scroller, element) {
  scroller.scrollTop += element.getBoundingClientRect().top
}

function scrollHorizontally (scroller, element) {
  const { left, right } = element.getBoundingClientRect()
  const { clientWidth, scrollLeft } = scroller
  if (right + scrollLeft <= clientWidth) scroller.scrollLeft = 0
  else if (left < clientWidth * 0.2 || right > clientWidth) scroller.scrollLeft += left - clientWidth * 0.4
}

// scrollIntoView() would also scroll the clipped boxes of a slide or cell.
export function scrollIntoCenter (scroller, element) {
  element.closest('details')?.setAttribute('open', '')
  const innerScroller = element.closest('pre, .table-frame')
  if (innerScroller) scrollHorizontally(innerScroller, element)
  const { top, bottom } = element.getBoundingClientRect()
  const { clientHeight } = scroller
  if (top < clientHeight * 0.15 || bottom > clientHeight * 0.85) scroller.scrollTop += top - clientHeight * 0.35
  scrollHorizontally(scroller, element)
}
