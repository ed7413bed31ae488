// The PDF viewer: scrolling pages, the page bar and the password form.

import { useState } from 'react'
import { Keyboard } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { BottomBar } from '#src/components/layout/bottom-bar.js'
import { Page } from '#src/components/layout/page.js'
import { formatCount, formatSize } from '#src/core/formats/format-values.js'
import { useLibrary } from '#src/hooks/use-library.js'
import { usePlatform } from '#src/hooks/use-platform.js'
import { useTheme } from '#src/styles/theme.js'

import { PageControls } from './page-controls.js'
import { PageSkeleton } from './page-skeleton.js'
import { PasswordForm } from './password-form.js'
import { RendererFrame } from './renderer-frame.js'
import { ViewerHeader } from './viewer-header.js'

export function PdfViewer ({ file, position, onFailure }) {
  const { colors } = useTheme()
  const { left, right } = useSafeAreaInsets()
  const { PdfView } = usePlatform()
  const path = useLibrary().paths.getFilePath(file)
  const [pageCount, setPageCount] = useState(null)
  const [page, setPage] = useState(position?.page ?? 1)
  const [pageRequest, setPageRequest] = useState(null)
  const [password, setPassword] = useState('')
  const [rejectedPassword, setRejectedPassword] = useState(null)
  const isLocked = rejectedPassword !== null && pageCount === null
  const cover = isLocked ? <PasswordForm title='Locked PDF' rejectedPassword={rejectedPassword} onSubmit={setPassword} /> : <PageSkeleton />
  const sideInsets = { marginLeft: left, marginRight: right }

  function handleLoad (pdf) {
    Keyboard.dismiss()
    setPageCount(pdf.pageCount)
  }

  return (
    <Page edges={['top']}>
      <ViewerHeader
        file={file}
        subtitle={['PDF', pageCount && formatCount(pageCount, 'page'), formatSize(file.sizeBytes)].filter(Boolean).join(' · ')}
        style={sideInsets}
      />
      <RendererFrame cover={pageCount === null && cover} style={sideInsets}>
        <PdfView
          key={`${colors.surfaceSunken}:${password}`}
          path={path}
          password={password}
          initialPage={page}
          backgroundColor={colors.surfaceSunken}
          pageRequest={pageRequest}
          onLoad={handleLoad}
          onPageChange={setPage}
          onPasswordRequired={() => setRejectedPassword(password)}
          onError={onFailure}
        />
      </RendererFrame>
      {!isLocked && (
        <BottomBar>
          <PageControls page={page} pageCount={pageCount} onPageRequest={nextPage => setPageRequest({ page: nextPage })} />
        </BottomBar>
      )}
    </Page>
  )
}
