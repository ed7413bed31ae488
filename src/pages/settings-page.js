// The Settings tab.

import { Columns } from '#src/components/layout/columns.js'
import { Page } from '#src/components/layout/page.js'
import { PageHeader } from '#src/components/layout/page-header.js'
import { ScrollContent } from '#src/components/layout/scroll-content.js'
import { AboutSettings } from '#src/components/settings/about-settings.js'
import { FileSettings } from '#src/components/settings/file-settings.js'
import { MaintenanceSettings } from '#src/components/settings/maintenance-settings.js'
import { VaultSettings } from '#src/components/vault/vault-settings.js'

export function SettingsPage () {
  return (
    <Page>
      <PageHeader title='Settings' />
      <ScrollContent>
        <Columns first={<><FileSettings /><VaultSettings /></>} second={<><MaintenanceSettings /><AboutSettings /></>} />
      </ScrollContent>
    </Page>
  )
}
