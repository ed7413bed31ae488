// The page that matches one history entry, with that entry's location and an error boundary of its own.

import { memo, useMemo } from 'react'
import { useRoutes } from 'react-router-native'

import { ErrorBoundary } from '#src/components/shell/error-boundary.js'
import { useNavigation } from '#src/hooks/use-navigation.js'
import { PageContext } from '#src/hooks/use-page.js'

// Memoized, because useRoutes renders every consumer of the route again, also when only the shell's bars have changed.
export const RoutedPage = memo(function RoutedPage ({ entry, routes, isFocused, isFullScreen }) {
  const { goBack } = useNavigation()
  const page = useMemo(() => ({ entryId: entry.id, isFocused, isFullScreen }), [entry.id, isFocused, isFullScreen])
  const element = useRoutes(routes, entry.location)

  return (
    <PageContext value={page}>
      <ErrorBoundary onBack={isFullScreen ? () => goBack(entry.id) : undefined}>{element}</ErrorBoundary>
    </PageContext>
  )
})
