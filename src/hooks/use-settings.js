import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectSettings, updateSettings } from '#src/store/settings.js'

/** Returns [settings, updateSettings(changes)]. */
export function useSettings () {
  const dispatch = useDispatch()
  return [useSelector(selectSettings), useCallback(changes => dispatch(updateSettings(changes)), [dispatch])]
}
