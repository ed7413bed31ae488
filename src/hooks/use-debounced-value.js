// Returns `value` once it has stayed the same for `delayMs`, and the previous value until then.

import { useEffect, useState } from 'react'

export function useDebouncedValue (value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value)

  useEffect(() => {
    if (value === debouncedValue) return
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs)
    return () => clearTimeout(timeoutId)
  }, [debouncedValue, delayMs, value])

  return debouncedValue
}
