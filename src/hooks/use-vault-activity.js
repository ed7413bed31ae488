import { useEffect } from 'react'
import { useDispatch } from 'react-redux'

import { beginVaultActivity } from '#src/store/vault/thunks.js'

/** Keeps the vault's idle timeout from expiring while `isActive` is true. */
export function useVaultActivity (isActive) {
  const dispatch = useDispatch()
  useEffect(() => isActive ? dispatch(beginVaultActivity()) : undefined, [dispatch, isActive])
}
