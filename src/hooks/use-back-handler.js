// Intercepts Android back, and suspends edge-swipe back, while enabled on the focused page.
// The handler enabled last runs first, and passes the event on by returning false.

import { useEffect, useEffectEvent } from 'react'

import { useNavigation } from './use-navigation.js'
import { usePage } from './use-page.js'

export function useBackHandler (handler, isEnabled = true) {
  const { backHandlers } = useNavigation()
  const { isFocused } = usePage()
  const handleBack = useEffectEvent(handler)

  useEffect(() => {
    if (isEnabled && isFocused) return backHandlers.add(() => handleBack())
  }, [backHandlers, isEnabled, isFocused])
}
