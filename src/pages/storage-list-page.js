export function StorageListPage () {
  return null
}
