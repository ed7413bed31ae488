// Reads a zip file's listing for the archive sheet.

import { useEffect, useState } from 'react'

import { readArchive } from '#src/core/archive/read-archive.js'

import { useLibrary } from './use-library.js'

/** Returns { archive } or { error }, or neither while it loads. A listing of 100,000 entries is kept out of the store. */
export function useArchive (file) {
  const library = useLibrary()
  const [result, setResult] = useState({})

  useEffect(() => {
    let isCurrent = true
    readArchive(library, { file }).then(
      archive => isCurrent && setResult({ archive }),
      error => isCurrent && setResult({ error })
    )
    return () => { isCurrent = false }
  }, [library, file])

  return result
}
