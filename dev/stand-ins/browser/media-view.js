export function createMediaView () {
  return () => null
}
