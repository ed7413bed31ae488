// Whether the controls over the picture are shown. They hide after a few seconds of playback without a touch, and return on a pause.

import { useEffect, useState } from 'react'

const HIDE_TIMEOUT_MS = 3500

export function useControlsVisibility ({ canHide }) {
  // Each new object restarts the timeout.
  const [state, setState] = useState({ isVisible: true, isPinned: false })
  const [previousCanHide, setPreviousCanHide] = useState(canHide)
  if (canHide !== previousCanHide) {
    setPreviousCanHide(canHide)
    if (!canHide) setState({ ...state, isVisible: true })
  }

  useEffect(() => {
    if (!canHide || !state.isVisible || state.isPinned) return
    const timeoutId = setTimeout(() => setState({ isVisible: false, isPinned: false }), HIDE_TIMEOUT_MS)
    return () => clearTimeout(timeoutId)
  }, [canHide, state])

  return {
    isVisible: state.isVisible,
    showControls: () => setState(current => ({ ...current, isVisible: true })),
    // For scrubbing, and for a screen reader user, who needs longer than the timeout to reach a control.
    setPinned: isPinned => setState({ isVisible: true, isPinned }),
    toggleControls: () => setState(current => ({ isVisible: !current.isVisible, isPinned: false }))
  }
}
