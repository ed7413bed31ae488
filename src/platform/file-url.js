// Native libraries parse a path as a URL, so an unescaped "#", "?" or "%" would truncate or corrupt it.

export function encodePath (path) {
  return path.split('/').map(encodeURIComponent).join('/')
}

export function toFileUrl (path) {
  return `file://${encodePath(path)}`
}
