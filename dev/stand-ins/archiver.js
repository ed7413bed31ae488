export function createMemoryArchiver () {
  return {}
}
