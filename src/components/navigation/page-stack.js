// Renders the top entry of a stack. The entry below it is mounted only while a transition or a swipe reveals it.

import { useState } from 'react'

import { PageLayer } from './page-layer.js'
import { RoutedPage } from './routed-page.js'

// children, the full-screen stack's base, stays mounted below every entry.
export function PageStack ({ entries, routes, isFocused = true, isFullScreen = false, children }) {
  const [previousEntries, setPreviousEntries] = useState(entries)
  const [leavingEntry, setLeavingEntry] = useState(null)
  const [enteringId, setEnteringId] = useState(null)
  const [isSwiping, setIsSwiping] = useState(false)
  const topEntry = entries.at(-1)

  if (entries !== previousEntries) {
    const previousTop = previousEntries.at(-1)
    setPreviousEntries(entries)
    if (topEntry?.id !== previousTop?.id) {
      const isPush = Boolean(topEntry) && !previousEntries.some(entry => entry.id === topEntry.id)
      setEnteringId(isPush ? topEntry.id : null)
      setLeavingEntry(isPush ? null : previousTop)
      setIsSwiping(false)
    }
  }

  const visibleEntries = entries.slice(enteringId !== null || isSwiping ? -2 : -1)
  if (leavingEntry) visibleEntries.push(leavingEntry)

  return (
    <>
      {children}
      {visibleEntries.map(entry => (
        <PageLayer
          key={entry.id}
          entryId={entry.id}
          isTop={entry === topEntry}
          isEntering={entry.id === enteringId}
          isLeaving={entry === leavingEntry}
          canSwipeBack={isFullScreen || entries.length > 1}
          onEntered={setEnteringId}
          onLeft={setLeavingEntry}
          onSwipingChange={setIsSwiping}
        >
          <RoutedPage entry={entry} routes={routes} isFocused={isFocused && entry === topEntry} isFullScreen={isFullScreen} />
        </PageLayer>
      ))}
    </>
  )
}
