// Returns [{ sortKey, sortDirection }, updateOrder(changes)]. The order is in the route's query and defaults to the settings.

import { useSearchParams } from 'react-router-native'

import { useSettings } from './use-settings.js'

export function useListingOrder () {
  const [settings] = useSettings()
  const [searchParams, setSearchParams] = useSearchParams()
  const order = {
    sortKey: searchParams.get('sortKey') ?? settings.sortKey,
    sortDirection: searchParams.get('sortDirection') ?? settings.sortDirection
  }
  return [order, changes => setSearchParams({ ...order, ...changes }, { replace: true })]
}
