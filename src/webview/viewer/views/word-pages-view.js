// A DOCX file as pages, scaled to the width of the screen.

import { parseAsync, renderDocument } from 'docx-preview'

import { correctWordStyles } from '../correct-word-styles.js'
import { createElement } from '../create-element.js'
import { deactivateLinks } from '../links.js'
import { mountStaticView } from './static-view.js'

const OPTIONS = {
  inWrapper: false,
  // Word records where its own layout broke the pages.
  ignoreLastRenderedPageBreak: false,
  // These are HTML files inside the document, which would be shown in a frame.
  renderAltChunks: false,
  useBase64URL: true
}

const MAX_SCALE = 1.25
const A4_WIDTH = '595pt'
const DEFAULT_MARGIN = '72pt'

function preparePage (page) {
  page.style.width ||= A4_WIDTH
  if (page.style.paddingLeft === '') page.style.padding = DEFAULT_MARGIN
  for (const element of page.querySelectorAll('p[style], span[style]')) element.style.cssText = correctWordStyles(element.style.cssText)
  // docx-preview puts a text box inside its outline, where SVG does not draw it.
  for (const textBox of page.querySelectorAll(':is(rect, ellipse) > foreignObject')) textBox.parentNode.after(textBox)
  for (const linkedImage of page.querySelectorAll('img:not([src^="data:"])')) linkedImage.remove()
  deactivateLinks(page)
  return createElement('div', { className: 'page-frame' }, [page])
}

// A transform, unlike `zoom`, is exempt from the WebView's minimum font size.
function fitPages (container, pages) {
  const pageSizes = pages.map(page => ({ width: page.offsetWidth, height: page.offsetHeight }))
  const { clientWidth } = container
  pages.forEach((page, index) => {
    const { width, height } = pageSizes[index]
    const scale = Math.min(clientWidth / width, MAX_SCALE)
    page.style.transform = `scale(${scale})`
    Object.assign(page.parentElement.style, { width: `${width * scale}px`, height: `${height * scale}px` })
  })
}

export async function openWordPagesView (context, { bytes }) {
  const nodes = await renderDocument(await parseAsync(bytes, OPTIONS), OPTIONS)
  const styles = nodes.filter(node => node.nodeName === 'STYLE')
  const pages = nodes.filter(node => node.nodeName === 'SECTION')
  for (const style of styles) style.textContent = correctWordStyles(style.textContent)
  const element = createElement('div', { className: 'pages' }, [...styles, ...pages.map(preparePage)])
  const view = mountStaticView(context, { element, status: { count: pages.length, countUnit: 'page' } })

  fitPages(element, pages)
  const resizeObserver = new ResizeObserver(() => requestAnimationFrame(() => fitPages(element, pages)))
  for (const observed of [context.scroller, ...pages]) resizeObserver.observe(observed)
  return { ...view, dispose: () => resizeObserver.disconnect() }
}
