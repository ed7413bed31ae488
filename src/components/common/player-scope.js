// Gives its subtree the near-black theme of whatever is running, in light and dark alike.

import { PlayerScopeContext } from '#src/styles/theme.js'

export function PlayerScope ({ children }) {
  return <PlayerScopeContext value>{children}</PlayerScopeContext>
}
