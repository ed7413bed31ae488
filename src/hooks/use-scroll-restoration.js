// Keeps a page's scroll offset while it is unmounted. Spread the result on a ScrollView, FlatList or FlashList.

import { useEffect, useMemo, useRef } from 'react'

import { useNavigation } from './use-navigation.js'
import { usePage } from './use-page.js'

// Content arrives in pages. Once it stops growing for this long, an offset beyond its end is abandoned.
const RESTORE_TIMEOUT_MS = 1000

function scrollToOffset (scrollable, offset, animated) {
  if (scrollable?.scrollToOffset) scrollable.scrollToOffset({ offset, animated })
  else scrollable?.scrollTo({ y: offset, animated })
}

export function useScrollRestoration () {
  const { scrollPositions } = useNavigation()
  const { entryId } = usePage()
  const scrollableRef = useRef(null)
  const pendingOffsetRef = useRef(scrollPositions.getOffset(entryId))
  const timerRef = useRef(null)

  useEffect(() => () => clearTimeout(timerRef.current), [])
  useEffect(() => scrollPositions.subscribeToReset(entryId, () => scrollToOffset(scrollableRef.current, 0, true)), [scrollPositions, entryId])

  return useMemo(() => ({
    ref: scrollableRef,
    scrollEventThrottle: 16,
    onScroll (event) {
      const offset = event.nativeEvent.contentOffset.y
      if (offset >= pendingOffsetRef.current - 1) pendingOffsetRef.current = 0
      scrollPositions.setOffset(entryId, Math.max(offset, pendingOffsetRef.current))
    },
    onContentSizeChange () {
      if (pendingOffsetRef.current === 0) return
      scrollToOffset(scrollableRef.current, pendingOffsetRef.current, false)
      clearTimeout(timerRef.current)
      timerRef.current = setTimeout(() => { pendingOffsetRef.current = 0 }, RESTORE_TIMEOUT_MS)
    }
  }), [scrollPositions, entryId])
}
