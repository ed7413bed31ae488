// The Vault section of Settings.

import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { FramedSection } from '#src/components/common/framed-section.js'
import { Row } from '#src/components/common/row.js'
import { SegmentedControl } from '#src/components/common/segmented-control.js'
import { Toggle } from '#src/components/common/toggle.js'
import { VAULT_PATH } from '#src/hooks/route-paths.js'
import { useAppState } from '#src/hooks/use-app-state.js'
import { usePlatform } from '#src/hooks/use-platform.js'
import { useSettings } from '#src/hooks/use-settings.js'
import { showToast } from '#src/store/toasts.js'
import { selectIsVaultUnlocked } from '#src/store/vault/slice.js'
import { disableVault } from '#src/store/vault/thunks.js'

import { UNLOCK_MESSAGES } from './unlock-messages.js'

const AUTO_LOCK_OPTIONS = [{ label: 'Immediate', value: 0 }, { label: '1 min', value: 60 }, { label: '5 min', value: 300 }]

// The user sets a passcode in the system's settings, so this is read again on each return to the app.
function useHasPasscode () {
  const { deviceInfo } = usePlatform()
  const appState = useAppState()
  const [hasPasscode, setHasPasscode] = useState(true)
  useEffect(() => { deviceInfo.hasPasscode().then(setHasPasscode) }, [deviceInfo, appState])
  return hasPasscode
}

export function VaultSettings () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const [{ isVaultEnabled, autoLockSeconds }, updateSettings] = useSettings()
  const isUnlocked = useSelector(selectIsVaultUnlocked)
  const hasPasscode = useHasPasscode()

  async function setEnabled (isEnabled) {
    if (isEnabled) return updateSettings({ isVaultEnabled: true })
    const result = await dispatch(disableVault())
    if (result === 'success') dispatch(showToast({ message: 'The vault is off. Its files stay locked in it until you turn it on again.' }))
    else if (result !== 'cancelled') dispatch(showToast({ message: UNLOCK_MESSAGES[result], tone: 'error' }))
  }

  return (
    <FramedSection title='Vault'>
      <Row
        label='Use vault'
        detail={hasPasscode ? undefined : UNLOCK_MESSAGES.noPasscode}
        trailing={<Toggle label='Use vault' value={isVaultEnabled} isDisabled={!hasPasscode} onChange={setEnabled} />}
      />
      {isVaultEnabled && (
        <Row label='Auto-lock'>
          <SegmentedControl label='Auto-lock' options={AUTO_LOCK_OPTIONS} value={autoLockSeconds} onChange={seconds => updateSettings({ autoLockSeconds: seconds })} />
        </Row>
      )}
      {isVaultEnabled && <Row label='Open vault' value={isUnlocked ? 'Unlocked' : 'Locked'} hasChevron onPress={() => navigate(VAULT_PATH)} />}
    </FramedSection>
  )
}
