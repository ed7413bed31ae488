export function createWebView () {
  return () => null
}
