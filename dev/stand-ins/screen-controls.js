export function createFakeScreenControls () {
  return {}
}
