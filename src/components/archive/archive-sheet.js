export function ArchiveSheet () {
  return null
}
