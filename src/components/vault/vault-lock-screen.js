// The locked vault, with the result of the last attempt to unlock it.

import Lock from 'lucide-react-native/icons/lock'
import ScanFace from 'lucide-react-native/icons/scan-face'
import { useCallback, useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { EmptyState } from '#src/components/common/empty-state.js'
import { Text } from '#src/components/common/text.js'
import { BackHeader } from '#src/components/layout/back-header.js'
import { Page } from '#src/components/layout/page.js'
import { useAppState } from '#src/hooks/use-app-state.js'
import { usePage } from '#src/hooks/use-page.js'
import { selectVaultLockedAt } from '#src/store/vault/slice.js'
import { unlockVault } from '#src/store/vault/thunks.js'
import { spacing } from '#src/styles/spacing.js'

import { UNLOCK_MESSAGES } from './unlock-messages.js'

// A screen that appears this soon after the lock was put there by the lock, not by the user.
const LOCK_TRANSITION_MS = 1500

// Prompts once, when the user opens the screen or returns to the app. It does not prompt when the vault locks
// in front of the user: face recognition would undo the lock at once.
function useAutomaticPrompt (unlock) {
  const isActive = useAppState() === 'active'
  const { isFocused } = usePage()
  const lockedAt = useSelector(selectVaultLockedAt)
  const hasPromptedRef = useRef(null)

  useEffect(() => {
    hasPromptedRef.current ??= isActive && lockedAt !== null && Date.now() - lockedAt < LOCK_TRANSITION_MS
    if (hasPromptedRef.current || !isActive || !isFocused) return
    hasPromptedRef.current = true
    unlock()
  }, [isActive, isFocused, lockedAt, unlock])
}

export function VaultLockScreen () {
  const dispatch = useDispatch()
  const [result, setResult] = useState(null)
  const unlock = useCallback(() => dispatch(unlockVault()).then(setResult), [dispatch])
  useAutomaticPrompt(unlock)

  return (
    <Page>
      <BackHeader title='Vault' />
      <EmptyState
        icon={Lock}
        title='Vault is locked'
        message='Files in here stay out of Browse, Search and the Files app.'
        action={{ label: 'Unlock', icon: ScanFace, onPress: unlock }}
      >
        <Text variant='secondary' color={result === 'cancelled' ? 'textSecondary' : 'error'} aria-live='polite' style={styles.result}>
          {UNLOCK_MESSAGES[result] ?? ''}
        </Text>
      </EmptyState>
    </Page>
  )
}

const styles = StyleSheet.create({
  result: { maxWidth: 320, minHeight: 60, marginTop: spacing.sm, textAlign: 'center' }
})
