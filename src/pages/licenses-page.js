export function LicensesPage () {
  return null
}
