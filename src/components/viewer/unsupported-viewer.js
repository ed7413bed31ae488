// The page of a file that has no renderer, or whose renderer failed.

import { Page } from '#src/components/layout/page.js'

import { UnsupportedCard } from './unsupported-card.js'
import { ViewerHeader } from './viewer-header.js'

export function UnsupportedViewer ({ file, hasFailed, error }) {
  return (
    <Page>
      <ViewerHeader file={file} />
      <UnsupportedCard file={file} hasFailed={hasFailed} error={error} />
    </Page>
  )
}
