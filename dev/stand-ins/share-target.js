export function createFakeShareTarget () {
  return {}
}
