import { Component } from 'react'

/** After a render error, shows `renderFallback(retry)`. `retry` mounts the children again. */
export default class ErrorBoundary extends Component {
  state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  render() {
    if (!this.state.hasError) return this.props.children
    return this.props.renderFallback(() => this.setState({ hasError: false }))
  }
}
