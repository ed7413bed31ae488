export function VaultActivityBoundary ({ children }) {
  return children
}
