// Returns [{ sortKey, sortDirection }, updateOrder(changes)]. The order is in the route's query and defaults to the settings.

import { useSearchParams } from 'react-router-native'

import { useNavigation } from './use-navigation.js'
import { usePage } from './use-page.js'
import { useSettings } from './use-settings.js'

export function useListingOrder () {
  const [settings] = useSettings()
  const [searchParams, setSearchParams] = useSearchParams()
  const { scrollPositions } = useNavigation()
  const { entryId } = usePage()
  const order = {
    sortKey: searchParams.get('sortKey') ?? settings.sortKey,
    sortDirection: searchParams.get('sortDirection') ?? settings.sortDirection
  }

  function updateOrder (changes) {
    setSearchParams({ ...order, ...changes }, { replace: true })
    scrollPositions.resetOffset(entryId)
  }

  return [order, updateOrder]
}
