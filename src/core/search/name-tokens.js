export function buildNameTokens (name) {
  return name.toLowerCase()
}
