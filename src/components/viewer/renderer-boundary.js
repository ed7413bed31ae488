// Reports a renderer that throws while rendering as a failure of its file.

import { Component } from 'react'

export class RendererBoundary extends Component {
  state = { hasFailed: false }

  static getDerivedStateFromError () {
    return { hasFailed: true }
  }

  componentDidCatch (error) {
    this.props.onFailure(error)
  }

  render () {
    return this.state.hasFailed ? null : this.props.children
  }
}
