export function createBrowserThumbnailer () {
  return {}
}
