// ellipsizeMode 'head' and 'middle' for one line of text. CSS truncates only the tail.
// The element keeps its whole text, for layout and accessibility; page.css draws data-truncated-text in its place.

import { useLayoutEffect } from 'react'

const SUFFIX_FRACTIONS = { head: 1, middle: 0.5 }

const segmenter = new Intl.Segmenter()
const canvasContext = document.createElement('canvas').getContext('2d')

function truncateText (element, suffixFraction) {
  const { fontFamily, fontSize } = getComputedStyle(element)
  canvasContext.font = `${fontSize} ${fontFamily}`
  const graphemes = [...segmenter.segment(element.textContent)].map(({ segment }) => segment)
  for (let keptCount = graphemes.length - 1; keptCount > 0; keptCount--) {
    const suffixCount = Math.floor(keptCount * suffixFraction)
    const text = graphemes.toSpliced(keptCount - suffixCount, graphemes.length - keptCount, '…').join('')
    if (canvasContext.measureText(text).width <= element.clientWidth) return text
  }
  return '…'
}

export function useEllipsis (elementRef, { numberOfLines, ellipsizeMode, children }) {
  const suffixFraction = numberOfLines === 1 ? SUFFIX_FRACTIONS[ellipsizeMode] : undefined

  useLayoutEffect(() => {
    if (!suffixFraction) return
    const element = elementRef.current
    function updateText () {
      delete element.dataset.truncatedText
      if (element.scrollWidth > element.clientWidth) element.dataset.truncatedText = truncateText(element, suffixFraction)
    }
    const observer = new ResizeObserver(updateText)
    observer.observe(element)
    document.fonts.addEventListener('loadingdone', updateText)
    return () => {
      observer.disconnect()
      document.fonts.removeEventListener('loadingdone', updateText)
    }
  }, [elementRef, suffixFraction, children])
}
