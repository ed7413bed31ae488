export function VaultGate ({ children }) {
  return children
}
