import { useLibrary } from './use-library.js'

export function usePlatform () {
  return useLibrary().platform
}
