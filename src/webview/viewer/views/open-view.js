// Chooses the view for a file's format and the requested mode. Views with large libraries load on demand.

import { assertInputSize, MAX_MARKDOWN_BYTES, MAX_TABLE_BYTES, MEGABYTE } from '#src/core/offline-page/limits.js'
import { openDelimitedView, openWorkbookView } from './table-views.js'
import { openTextView } from './text-view.js'

const createLazyView = (load, name) => async (context, request) => (await load())[name](context, request)
const createReadingView = name => createLazyView(() => import('./reading-views.js'), name)
const addStatus = (view, status) => ({ ...view, status: { ...view.status, ...status } })

const openOfficeTextView = createReadingView('openOfficeTextView')

async function openLegacyView (context, request) {
  return addStatus(await openOfficeTextView(context, request), { notice: 'Text only. This older format’s layout and pictures aren’t shown.' })
}

function pairWithReadingView (mode, openLayoutView, openReadingView) {
  return async (context, request) => request.mode === 'reading'
    ? addStatus(await openReadingView(context, request), { otherMode: mode })
    : addStatus(await openLayoutView(context, request), { otherMode: 'reading' })
}

// Text formats that have a formatted view beside the raw one.
const FORMATTED_VIEWS = {
  markdown: { mode: 'rendered', maxSizeBytes: MAX_MARKDOWN_BYTES, open: createReadingView('openMarkdownView') },
  csv: { mode: 'table', maxSizeBytes: MAX_TABLE_BYTES, open: openDelimitedView },
  tsv: { mode: 'table', maxSizeBytes: MAX_TABLE_BYTES, open: openDelimitedView }
}

// Keyed by the real format; `request.bytes` is the decrypted file.
const OFFICE_VIEWS = {
  docx: pairWithReadingView('pages', createLazyView(() => import('./word-pages-view.js'), 'openWordPagesView'), createReadingView('openDocxReadingView')),
  pptx: pairWithReadingView('slides', createLazyView(() => import('./slides-view.js'), 'openSlidesView'), openOfficeTextView),
  rtf: createReadingView('openRtfView'),
  doc: openLegacyView,
  ppt: openLegacyView,
  xlsx: openWorkbookView,
  xls: openWorkbookView
}

async function openOfficeView (context, request) {
  const { format, password } = request
  if (OFFICE_VIEWS[format] === openWorkbookView) assertInputSize(context.reader.sizeBytes, MAX_TABLE_BYTES)
  const officeFile = await context.runOperation('openOfficeFile', await context.reader.readAll(), { format, password })
  return addStatus(await OFFICE_VIEWS[officeFile.format](context, { ...request, ...officeFile }), { format: officeFile.format })
}

async function openFormattedTextView (context, request) {
  const { mode, maxSizeBytes, open } = FORMATTED_VIEWS[request.format]
  if (context.reader.sizeBytes > maxSizeBytes) {
    return addStatus(await openTextView(context, request), { notice: `Shown as plain text because it is over ${maxSizeBytes / MEGABYTE} MB.` })
  }
  if (request.mode === 'raw') return addStatus(await openTextView(context, request), { otherMode: mode })
  return addStatus(await open(context, request), { otherMode: 'raw' })
}

export function openView (context, request) {
  if (request.format in OFFICE_VIEWS) return openOfficeView(context, request)
  return request.format in FORMATTED_VIEWS ? openFormattedTextView(context, request) : openTextView(context, request)
}
