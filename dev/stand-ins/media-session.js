export function createFakeMediaSession () {
  return {}
}
