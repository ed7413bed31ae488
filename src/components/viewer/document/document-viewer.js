// The viewer of everything that the offline page renders: Office files, RTF, Markdown, tables, code and text.

import { useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { EmptyState } from '#src/components/common/empty-state.js'
import { Page } from '#src/components/layout/page.js'
import { OfflinePage } from '#src/components/offline-page/offline-page.js'
import { usePlatform } from '#src/hooks/use-platform.js'

import { PageSkeleton } from '../page-skeleton.js'
import { PasswordForm } from '../password-form.js'
import { RendererFrame } from '../renderer-frame.js'
import { CellDetail } from './cell-detail.js'
import { DocumentHeader } from './document-header.js'
import { DocumentNotice } from './document-notice.js'
import { FindBar } from './find-bar.js'
import { SheetTabs } from './sheet-tabs.js'
import { useDocument } from './use-document.js'

// What covers the page while it has nothing to show, or null.
function renderCover ({ phase, status, rejectedPassword }, onUnlock) {
  if (phase === 'locked') return <PasswordForm title='Locked document' rejectedPassword={rejectedPassword} onSubmit={onUnlock} />
  if (phase !== 'ready') return <PageSkeleton />
  if (!status.isEmpty) return null
  return <EmptyState drawing='search' title='Nothing here' message={status.sheetNames ? 'This sheet has no values.' : 'This file has no text.'} />
}

export function DocumentViewer ({ file, position, term, onFailure }) {
  const { left, right } = useSafeAreaInsets()
  const { WebView } = usePlatform()
  const [state, controller] = useDocument({ file, position, term, onFailure })
  // The query with which the find bar opened, or null while it is closed.
  const [initialQuery, setInitialQuery] = useState(term ?? null)
  const { page, phase, status, matches } = state
  const { unlock, selectSheet, find, stepMatch } = controller
  const hasFindBar = initialQuery !== null && phase !== 'locked'
  const hasSheetTabs = !hasFindBar && status.sheetNames?.length > 1
  const sideInsets = { marginLeft: left, marginRight: right }

  function closeFindBar () {
    setInitialQuery(null)
    find('')
  }

  return (
    <Page edges={hasFindBar || hasSheetTabs ? ['top'] : ['top', 'bottom']}>
      <DocumentHeader
        file={file}
        status={status}
        controller={controller}
        style={sideInsets}
        onFind={!hasFindBar && phase !== 'locked' && file.sizeBytes > 0 ? () => setInitialQuery('') : undefined}
      />
      {Boolean(status.notice) && <DocumentNotice file={file} message={status.notice} style={sideInsets} />}
      <RendererFrame cover={renderCover(state, unlock)} style={sideInsets}>
        {page && <OfflinePage key={page.key} WebView={WebView} page={page} />}
      </RendererFrame>
      {status.selectedCell && <CellDetail {...status.selectedCell} style={sideInsets} />}
      {hasSheetTabs && <SheetTabs sheetNames={status.sheetNames} sheetIndex={status.sheetIndex} onSelect={selectSheet} />}
      {hasFindBar && <FindBar initialQuery={initialQuery} matches={matches} onFind={find} onStep={stepMatch} onClose={closeFindBar} />}
    </Page>
  )
}
