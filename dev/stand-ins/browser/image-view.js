export function createImageView () {
  return () => null
}
