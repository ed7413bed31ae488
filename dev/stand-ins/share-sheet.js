export function createFakeShareSheet () {
  return {}
}
