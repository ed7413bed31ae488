// A PPTX file as a column of slides. Only the slides near the viewport are rendered.

import { buildPresentation, parseZipLazyMedia, RECOMMENDED_ZIP_LIMITS, renderSlide } from '@aiden0z/pptx-renderer'

import { AppError } from '#src/core/errors.js'
import { createElement } from '../create-element.js'
import { readText } from '../find/marks.js'
import { deactivateLinks } from '../links.js'
import { scrollToTop } from '../scroller.js'
import { createVirtualList } from '../virtual-list.js'

const PAGE_MARGIN_PX = 12
// The keyboard leaves little height, and must not shrink the slides further than this.
const MIN_FITTED_HEIGHT_PX = 280

export async function openSlidesView ({ scroller, addSegment, reportFailure }, { bytes, position }) {
  const presentation = buildPresentation(await parseZipLazyMedia(bytes.slice().buffer, RECOMMENDED_ZIP_LIMITS), { lazySlides: true })
  const { slides, width, height } = presentation
  if (slides.length === 0) throw new AppError('CORRUPT_FILE', 'openSlidesView: the presentation has no slides')
  const handlesByItem = new Map()
  const textsByIndex = new Map()
  // Shared, so that disposing of a slide does not revoke a picture that is still loading.
  const mediaUrlCache = new Map()

  const drawSlide = index => renderSlide(presentation, slides[index], { pdfjs: false, mediaUrlCache })

  function renderItem (index) {
    const handle = drawSlide(index)
    deactivateLinks(handle.element)
    // The page's policy would block these; a linked video or picture is remote.
    for (const media of handle.element.querySelectorAll('video, audio, img[src^="http"]')) media.remove()
    const item = createElement('section', { className: 'slide' }, [
      createElement('div', { className: 'slide-frame' }, [handle.element]),
      createElement('div', { className: 'slide-number unsearchable' }, [`${index + 1} / ${slides.length}`])
    ])
    handlesByItem.set(item, handle)
    return item
  }

  function disposeItem (item) {
    handlesByItem.get(item).dispose()
    handlesByItem.delete(item)
  }

  // Counts must agree with the marks, so the text comes from a rendering and not from the library's model.
  function getSegmentText (index) {
    if (!textsByIndex.has(index)) {
      const handle = drawSlide(index)
      textsByIndex.set(index, readText(handle.element).text)
      handle.dispose()
    }
    return textsByIndex.get(index)
  }

  const list = createVirtualList({ scroller, className: 'slides', count: slides.length, renderItem, onMount: addSegment, onUnmount: disposeItem, onError: reportFailure })

  // In landscape, a whole slide fits the height of the screen.
  function fitSlides () {
    const maxHeight = Math.max(scroller.clientHeight - 2 * PAGE_MARGIN_PX, MIN_FITTED_HEIGHT_PX)
    const scale = Math.min((scroller.clientWidth - 2 * PAGE_MARGIN_PX) / width, maxHeight / height)
    list.element.style.setProperty('--scale', scale)
    list.element.style.setProperty('--slide-width', `${width * scale}px`)
    list.element.style.setProperty('--slide-height', `${height * scale}px`)
  }

  fitSlides()
  scroller.append(list.element)
  const resizeObserver = new ResizeObserver(() => requestAnimationFrame(fitSlides))
  resizeObserver.observe(scroller)

  let targetElement
  await list.reveal(Math.min(position?.slide ?? 1, slides.length) - 1, item => {
    targetElement = item
    scrollToTop(scroller, item)
  })

  return {
    status: { count: slides.length, countUnit: 'slide' },
    targetElement,
    segmentCount: slides.length,
    getSegmentText,
    revealSegment: list.reveal,
    dispose () {
      resizeObserver.disconnect()
      list.dispose()
      mediaUrlCache.forEach(url => URL.revokeObjectURL(url))
    }
  }
}
