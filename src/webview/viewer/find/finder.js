// Find in document. A view is a sequence of segments, of which only some are mounted; see ../document-page.js.

import { findMatchRanges, findSubstringRanges } from '#src/core/search/find-match-ranges.js'
import { scrollIntoCenter } from '../scroller.js'
import { addMarks, locateRanges, readText, removeMarks } from './marks.js'
import { createMatchCounter } from './match-counter.js'
import { findSegmentRanges } from './segment-ranges.js'

// One letter can match a segment 100,000 times. Only the matches around the current one are marked.
const MAX_MARK_COUNT = 600
const PROGRESS_INTERVAL_MS = 200

const getSegmentIndex = element => Number(element.dataset.segment)

export function createFinder ({ scroller, getView, onSummary }) {
  const overlapsByElement = new WeakMap()
  let search = null

  const listMountedSegments = () => [...scroller.querySelectorAll('[data-segment]')]

  function locateMatches (element) {
    removeMarks(element)
    const { text, spans } = readText(element)
    const { ranges, continuedRanges } = findSegmentRanges(search.findRanges, { text, overlap: overlapsByElement.get(element) })
    return { matches: locateRanges(spans, ranges), continuedMatches: locateRanges(spans, continuedRanges) }
  }

  // Returns the first mark of the current match, when it is in this segment.
  function markSegment (element) {
    if (search === null) return
    const ordinal = search.match?.segmentIndex === getSegmentIndex(element) ? search.match.ordinal : -1
    const firstOrdinal = Math.max(0, ordinal - MAX_MARK_COUNT / 2)
    const { matches, continuedMatches } = locateMatches(element)
    const marks = addMarks([...continuedMatches, ...matches.slice(firstOrdinal, firstOrdinal + MAX_MARK_COUNT)]).slice(continuedMatches.length)
    const currentMarks = marks[ordinal - firstOrdinal] ?? []
    for (const mark of currentMarks) mark.classList.add('current')
    currentMarks[0]?.closest('.line, .cell')?.classList.add('has-current-match')
    return currentMarks[0]
  }

  // The last match above `originElement` or the viewport, so that the search starts where the reader is.
  function findMatchBeforeOrigin (originElement) {
    const originTop = originElement?.getBoundingClientRect().top ?? 0
    const isBelowOrigin = element => element.getBoundingClientRect().bottom > originTop + 1
    const segment = listMountedSegments().find(isBelowOrigin)
    if (segment === undefined) return { segmentIndex: 0, ordinal: -1 }
    const { matches } = locateMatches(segment)
    const ordinal = matches.findIndex(([{ node }]) => isBelowOrigin(node.parentElement))
    return { segmentIndex: getSegmentIndex(segment), ordinal: (ordinal === -1 ? matches.length : ordinal) - 1 }
  }

  function reportSummary (activeSearch) {
    activeSearch.reportTimeMs = Date.now()
    if (activeSearch === search) onSummary(search.counter.getSummary(search.match))
  }

  async function moveToMatch (activeSearch, origin, step) {
    const match = await activeSearch.counter.findAdjacentMatch(origin, step)
    if (activeSearch !== search) return
    search.match = match
    const previousSegment = scroller.querySelector('mark.current')?.closest('[data-segment]')
    if (previousSegment) markSegment(previousSegment)
    if (match) await getView().revealSegment(match.segmentIndex, element => scrollIntoCenter(scroller, markSegment(element) ?? element))
    reportSummary(activeSearch)
  }

  function clear () {
    search?.counter.cancel()
    search = null
    listMountedSegments().forEach(removeMarks)
  }

  return {
    clear,

    // A view calls this for each segment that it mounts. `overlap` is what its getSegmentOverlap gives.
    addSegment (element, segmentIndex, overlap) {
      element.dataset.segment = segmentIndex
      overlapsByElement.set(element, overlap)
      markSegment(element)
    },

    // A term from the Search screen matches as the index does: each of its words, at the start of a word.
    async find ({ query, isSearchTerm, originElement }) {
      clear()
      if (query === '') return
      const findRanges = text => (isSearchTerm ? findMatchRanges : findSubstringRanges)(text, query)
      const { segmentCount, getSegmentText, getSegmentOverlap } = getView()
      const readSegment = async index => ({ text: await getSegmentText(index), overlap: await getSegmentOverlap?.(index) })
      const countMatches = async index => findSegmentRanges(findRanges, await readSegment(index)).ranges.length
      const activeSearch = search = { findRanges, match: null, counter: createMatchCounter({ segmentCount, countMatches }) }
      const origin = findMatchBeforeOrigin(originElement)
      listMountedSegments().forEach(markSegment)
      await moveToMatch(activeSearch, origin, 1)
      await activeSearch.counter.countAll(() => Date.now() - activeSearch.reportTimeMs > PROGRESS_INTERVAL_MS && reportSummary(activeSearch))
      reportSummary(activeSearch)
    },

    async stepMatch (step) {
      if (search?.match) await moveToMatch(search, search.match, step)
    }
  }
}
