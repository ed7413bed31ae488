// Returns `value` once it has stayed the same for `delayMs`, and the previous value until then.

import { useEffect, useState } from 'react'

export function useDebouncedValue (value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value)

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs)
    return () => clearTimeout(timeoutId)
  }, [delayMs, value])

  return debouncedValue
}
