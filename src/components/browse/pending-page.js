// A pushed page whose subject is still loading or failed to load.

import { ErrorState } from '#src/components/common/error-state.js'
import { SkeletonRows } from '#src/components/common/skeleton-rows.js'
import { BackHeader } from '#src/components/layout/back-header.js'
import { Page } from '#src/components/layout/page.js'
import { useGoBack } from '#src/hooks/use-go-back.js'

// missingTitle is the headline when the subject has been deleted.
export function PendingPage ({ error, isMissing, missingTitle, onRetry }) {
  const goBack = useGoBack()

  function renderState () {
    if (isMissing) return <ErrorState title={missingTitle} message='It has been deleted.' action={{ label: 'Go back', onPress: goBack }} />
    return error ? <ErrorState error={error} onRetry={onRetry} /> : <SkeletonRows />
  }

  return (
    <Page>
      <BackHeader />
      {renderState()}
    </Page>
  )
}
