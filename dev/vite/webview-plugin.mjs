export function createWebviewPlugin () {
  return { name: 'webview' }
}
