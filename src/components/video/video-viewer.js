export function VideoViewer () {
  return null
}
