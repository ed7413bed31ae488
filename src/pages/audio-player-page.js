export function AudioPlayerPage () {
  return null
}
