// Reads a zip file's listing for the archive sheet.

import { readArchive } from '#src/core/archive/read-archive.js'

import { useAsyncResult } from './use-async-result.js'
import { useLibrary } from './use-library.js'

/** Returns { archive } or { error }, or neither while it loads. A listing of 100,000 entries is kept out of the store. */
export function useArchive (file) {
  const library = useLibrary()
  const { data: archive, error } = useAsyncResult(file, () => readArchive(library, { file }))
  return { archive, error }
}
