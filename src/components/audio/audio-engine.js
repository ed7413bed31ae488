export function AudioEngine () {
  return null
}
