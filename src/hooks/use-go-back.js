// Returns a function that leaves the calling page. A second call, or one from a page that is gone, does nothing.

import { useCallback } from 'react'

import { useNavigation } from './use-navigation.js'
import { usePage } from './use-page.js'

export function useGoBack () {
  const { goBack } = useNavigation()
  const { entryId } = usePage()
  return useCallback(() => goBack(entryId), [goBack, entryId])
}
