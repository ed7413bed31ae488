// Replaces a vault page that was still open in another tab when the vault was turned off.

import Lock from 'lucide-react-native/icons/lock'
import { useNavigate } from 'react-router-native'

import { EmptyState } from '#src/components/common/empty-state.js'
import { BackHeader } from '#src/components/layout/back-header.js'
import { Page } from '#src/components/layout/page.js'
import { SETTINGS_PATH } from '#src/hooks/route-paths.js'

export function VaultOffScreen () {
  const navigate = useNavigate()
  return (
    <Page>
      <BackHeader title='Vault' />
      <EmptyState
        icon={Lock}
        title='Vault is off'
        message='Its files stay locked in it until you turn it on again.'
        action={{ label: 'Go to Settings', onPress: () => navigate(SETTINGS_PATH) }}
      />
    </Page>
  )
}
