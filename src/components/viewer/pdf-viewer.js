// The PDF viewer: scrolling pages, the page bar and the password form.

import { useState } from 'react'
import { Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { BottomBar } from '#src/components/layout/bottom-bar.js'
import { Page } from '#src/components/layout/page.js'
import { formatCount, formatSize } from '#src/core/formats/format-values.js'
import { useLibrary } from '#src/hooks/use-library.js'
import { usePlatform } from '#src/hooks/use-platform.js'
import { createStyles } from '#src/styles/create-styles.js'
import { useTheme } from '#src/styles/theme.js'

import { PageControls } from './page-controls.js'
import { PageSkeleton } from './page-skeleton.js'
import { PasswordForm } from './password-form.js'
import { ViewerHeader } from './viewer-header.js'

export function PdfViewer ({ file, position, onFailure }) {
  const styles = useStyles()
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
      <View style={[styles.body, sideInsets]}>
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
        {pageCount === null && (
          <View style={styles.cover}>
            {isLocked ? <PasswordForm title='Locked PDF' rejectedPassword={rejectedPassword} onSubmit={setPassword} /> : <PageSkeleton />}
          </View>
        )}
      </View>
      {!isLocked && (
        <BottomBar>
          <PageControls page={page} pageCount={pageCount} onPageRequest={nextPage => setPageRequest({ page: nextPage })} />
        </BottomBar>
      )}
    </Page>
  )
}

const useStyles = createStyles(({ colors }) => ({
  body: { flex: 1 },
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.surface }
}))
