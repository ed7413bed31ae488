// Returns [{ sortKey, sortDirection }, updateOrder(changes)].
// The order is in the route's query, and defaults to defaultOrder or else to the settings.

import { useSearchParams } from 'react-router-native'

import { useNavigation } from './use-navigation.js'
import { usePage } from './use-page.js'
import { useSettings } from './use-settings.js'

export function useListingOrder (defaultOrder) {
  const [settings] = useSettings()
  const [searchParams, setSearchParams] = useSearchParams()
  const { scrollPositions } = useNavigation()
  const { entryId } = usePage()
  const { sortKey, sortDirection } = defaultOrder ?? settings
  const order = {
    sortKey: searchParams.get('sortKey') ?? sortKey,
    sortDirection: searchParams.get('sortDirection') ?? sortDirection
  }

  function updateOrder (changes) {
    setSearchParams({ ...order, ...changes }, { replace: true })
    scrollPositions.resetOffset(entryId)
  }

  return [order, updateOrder]
}
