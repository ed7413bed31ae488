// A vertical list that mounts only the items near the viewport. Items may have any height and load asynchronously.

import { createElement } from './create-element.js'

// Browsers limit an element's height, so unmounted items share at most this many pixels.
const MAX_SPACER_HEIGHT = 4_000_000
const OVERSCAN_SCREEN_COUNT = 2

// `renderItem(index)` returns an element or a promise of one.
export function createVirtualList ({ scroller, className, count, renderItem, onMount, onUnmount, onError }) {
  const items = createElement('div')
  const element = createElement('div', { className }, [items])
  let firstIndex = 0
  let topHeight = 0
  let itemHeight = null
  let lastTask = Promise.resolve()
  let isFillQueued = false

  const getEndIndex = () => firstIndex + items.childElementCount
  const getHeight = item => item.getBoundingClientRect().height

  function setSpacers (nextTopHeight) {
    topHeight = nextTopHeight
    element.style.padding = `${topHeight}px 0 ${(count - getEndIndex()) * itemHeight}px`
  }

  function unmount (item) {
    item.remove()
    onUnmount?.(item)
  }

  async function replaceItems (index, getTopHeight = () => index * itemHeight) {
    const item = await renderItem(index)
    const nextTopHeight = index === 0 ? 0 : getTopHeight()
    const previousItems = [...items.children]
    items.append(item)
    itemHeight ??= Math.min(getHeight(item), MAX_SPACER_HEIGHT / count)
    previousItems.forEach(unmount)
    firstIndex = index
    setSpacers(nextTopHeight || index * itemHeight)
    onMount(item, index)
  }

  async function appendItem () {
    const item = await renderItem(getEndIndex())
    items.append(item)
    setSpacers(topHeight)
    onMount(item, getEndIndex() - 1)
  }

  // The spacer gives up the item's height. Setting scrollTop would stop a fling on iOS, so that is the last resort.
  async function prependItem () {
    const item = await renderItem(firstIndex - 1)
    const { scrollTop } = scroller
    items.prepend(item)
    firstIndex--
    const remainingHeight = topHeight - getHeight(item)
    const isSpacerUsable = firstIndex === 0 ? Math.abs(remainingHeight) < 1 : remainingHeight > 0
    setSpacers(isSpacerUsable ? Math.max(remainingHeight, 0) : firstIndex * itemHeight)
    if (!isSpacerUsable) scroller.scrollTop = scrollTop + topHeight - remainingHeight
    onMount(item, firstIndex)
  }

  function unmountDistantItems (distance) {
    while (items.childElementCount > 1 && items.firstChild.getBoundingClientRect().bottom < -distance) {
      const height = getHeight(items.firstChild)
      unmount(items.firstChild)
      firstIndex++
      setSpacers(topHeight + height)
    }
    while (items.childElementCount > 1 && items.lastChild.getBoundingClientRect().top > scroller.clientHeight + distance) {
      unmount(items.lastChild)
      setSpacers(topHeight)
    }
  }

  async function jumpToEnd () {
    await replaceItems(count - 1)
    scroller.scrollTop = scroller.scrollHeight
  }

  // Returns the next step towards covering the viewport, or null.
  function planStep () {
    const { top, bottom } = items.getBoundingClientRect()
    const { scrollTop, scrollHeight, clientHeight } = scroller
    const overscan = clientHeight * OVERSCAN_SCREEN_COUNT
    const hasItemsBelow = getEndIndex() < count
    const jumpTo = index => () => replaceItems(Math.min(Math.floor(index), count - 1), () => scroller.scrollTop)
    if (hasItemsBelow && scrollTop > 0 && scrollTop + clientHeight >= scrollHeight - 1) return jumpToEnd
    if (hasItemsBelow && bottom < -overscan) return jumpTo(getEndIndex() - bottom / itemHeight)
    if (firstIndex > 0 && (scrollTop <= 0 || top > overscan)) return jumpTo(firstIndex * Math.max(scrollTop, 0) / topHeight)
    if (hasItemsBelow && bottom < clientHeight + overscan) return appendItem
    return firstIndex > 0 && top > -overscan ? prependItem : null
  }

  async function fillViewport () {
    isFillQueued = false
    for (let step = planStep(); step !== null && element.isConnected; step = planStep()) await step()
    unmountDistantItems(scroller.clientHeight * OVERSCAN_SCREEN_COUNT * 2)
  }

  function enqueue (task) {
    const result = lastTask.then(task)
    lastTask = result.catch(onError)
    return result
  }

  function queueFill () {
    if (isFillQueued || items.childElementCount === 0) return
    isFillQueued = true
    enqueue(fillViewport)
  }

  const resizeObserver = new ResizeObserver(queueFill)
  resizeObserver.observe(scroller)
  resizeObserver.observe(items)
  scroller.addEventListener('scroll', queueFill, { passive: true })

  return {
    element,

    // Mounts an item, and calls `scrollTo(item)` before the list reacts to the old scroll position.
    reveal: (index, scrollTo) => enqueue(async () => {
      if (index < firstIndex || index >= getEndIndex()) await replaceItems(index)
      const item = items.children[index - firstIndex]
      // Content below the item lets it scroll to the top.
      const getHeightFromItem = () => items.getBoundingClientRect().bottom - item.getBoundingClientRect().top
      while (element.isConnected && getEndIndex() < count && getHeightFromItem() < getHeight(item) + scroller.clientHeight) await appendItem()
      if (!element.isConnected) return
      scrollTo(item)
      queueFill()
    }),

    dispose () {
      resizeObserver.disconnect()
      scroller.removeEventListener('scroll', queueFill)
      Array.from(items.children).forEach(unmount)
      element.remove()
    }
  }
}
