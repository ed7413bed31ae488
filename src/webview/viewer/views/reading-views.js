// Documents that reflow to the screen: Markdown, RTF, Word's reading view, and the text of DOC, PPT and PPTX files.

import { createElement } from '../create-element.js'
import { sanitizeHtml } from '../sanitize-html.js'
import { getBinaryNotice } from './binary-notice.js'
import { mountStaticView } from './static-view.js'

const createArticle = children => createElement('article', { className: 'reading' }, children)

function mountArticle (context, { element, targetElement, status = {} }) {
  const isEmpty = element.textContent.trim() === '' && element.querySelector('img') === null
  return mountStaticView(context, { element, targetElement, status: { ...status, isEmpty } })
}

export async function openMarkdownView (context, { encoding, position }) {
  const result = await context.runOperation('convertMarkdown', await context.reader.readAll(), { encoding })
  const element = createArticle([sanitizeHtml(result.html)])
  const markers = Array.from(element.querySelectorAll('[data-line]'))
  const targetElement = markers.slice(1).reverse().find(marker => Number(marker.dataset.line) <= position?.line)
  return mountArticle(context, { element, targetElement, status: { encoding: result.encoding, notice: getBinaryNotice([result.html]) } })
}

async function openConvertedView (context, operationName, bytes) {
  const { html } = await context.runOperation(operationName, bytes)
  return mountArticle(context, { element: createArticle([sanitizeHtml(html)]) })
}

export const openDocxReadingView = (context, { bytes }) => openConvertedView(context, 'convertDocx', bytes)

export const openRtfView = (context, { bytes }) => openConvertedView(context, 'convertRtf', bytes)

function renderSection ({ text, position }) {
  const label = position.slide ? [createElement('div', { className: 'section-label unsearchable' }, [`Slide ${position.slide}`])] : []
  const paragraphs = text.split('\n').filter(line => line.trim() !== '').map(line => createElement('p', { dir: 'auto', className: 'plain' }, [line]))
  return createElement('section', {}, [...label, ...paragraphs])
}

export async function openOfficeTextView (context, { bytes, format, position }) {
  const sections = await context.runOperation('readOfficeText', bytes, { format })
  const element = createArticle(sections.map(renderSection))
  return mountArticle(context, {
    element,
    targetElement: position?.slide > 1 ? element.children[position.slide - 1] : undefined,
    status: format === 'doc' ? {} : { count: sections.length, countUnit: 'slide' }
  })
}
