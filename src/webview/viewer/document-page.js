// Shows one document, and answers the app's calls about it.
//
// A view is `async (context, request) => view`. It renders into context.scroller and returns:
//   status                                  what the app shows around the page (type, counts, modes, sheets, notice)
//   segmentCount, getSegmentText(index)     the document in parts, mounted or not, for find
//   getSegmentOverlap(index)                optional: { before, after }, the adjoining text where a line spans segments
//   revealSegment(index, scrollTo)          mounts a segment and calls scrollTo(element)
//   targetElement                           the element at request.position, where find starts
//   setWrap, selectSheet, dispose           optional

import { encodeError } from '#src/core/offline-page/channel.js'
import { applyAppearance, installStyles } from './appearance.js'
import { createFinder } from './find/finder.js'
import { handleLinkTaps } from './links.js'
import { mountScroller } from './scroller.js'
import { openView } from './views/open-view.js'

export function createDocumentPage ({ notifyApp, createReader, runOperation }) {
  const stylesReady = installStyles()
  let current = null
  let lastOpening = Promise.resolve()

  handleLinkTaps(url => notifyApp('openLink', { url }))

  async function replaceView ({ file, ...request }) {
    await stylesReady
    current?.finder.clear()
    current?.view.dispose?.()
    current = null
    const scroller = mountScroller()
    const finder = createFinder({ scroller, getView: () => view, onSummary: summary => notifyApp('updateMatches', summary) })
    const view = await openView({
      scroller,
      reader: createReader(file),
      runOperation,
      addSegment: finder.addSegment,
      updateStatus: status => notifyApp('updateStatus', status),
      reportFailure: error => scroller.isConnected && notifyApp('reportFailure', encodeError(error))
    }, request)
    current = { view, finder }
    return view.status
  }

  return {
    setAppearance: applyAppearance,

    // A toggle can reopen the document before the previous opening has finished.
    openDocument (request) {
      const open = () => replaceView(request)
      lastOpening = lastOpening.then(open, open)
      return lastOpening
    },

    find: ({ query, isSearchTerm }) => current?.finder.find({ query, isSearchTerm, originElement: isSearchTerm ? current.view.targetElement : null }),
    stepMatch: ({ step }) => current?.finder.stepMatch(step),
    setWrap: ({ isWrapped }) => current?.view.setWrap(isWrapped),
    selectSheet: ({ sheetIndex }) => current?.view.selectSheet(sheetIndex)
  }
}
