// Replaces a subtree that failed to render with an error state that can mount it again.

import { Component } from 'react'

import { Button } from '#src/components/common/button.js'
import { ErrorState } from '#src/components/common/error-state.js'
import { Page } from '#src/components/layout/page.js'

export class ErrorBoundary extends Component {
  state = { hasFailed: false }

  static getDerivedStateFromError () {
    return { hasFailed: true }
  }

  render () {
    const { onBack, children } = this.props
    if (!this.state.hasFailed) return children
    return (
      <Page>
        <ErrorState
          title='Something went wrong'
          message='This screen couldn’t be shown. Your files are not affected.'
          onRetry={() => this.setState({ hasFailed: false })}
        >
          {onBack && <Button variant='text' label='Go back' onPress={onBack} />}
        </ErrorState>
      </Page>
    )
  }
}
