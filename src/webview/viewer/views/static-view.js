// A view whose content is mounted whole, as one segment.

import { readText } from '../find/marks.js'
import { scrollToTop } from '../scroller.js'

export function mountStaticView ({ scroller, addSegment }, { element, targetElement, status }) {
  scroller.append(element)
  addSegment(element, 0)
  if (targetElement) scrollToTop(scroller, targetElement)
  return {
    status,
    targetElement,
    segmentCount: 1,
    getSegmentText: () => readText(element).text,
    revealSegment: (index, scrollTo) => scrollTo(element)
  }
}
