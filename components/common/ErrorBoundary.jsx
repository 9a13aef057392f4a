import { Component } from 'react';

import EmptyState from './EmptyState';
import Wordmark from './Wordmark';
import { colors } from '../../theme';
import LaunchScreen from '../auth/LaunchScreen';

/**
 * Replaces its children with a recovery screen when one of them throws while rendering.
 *
 * @param {object} props.crashReporter
 */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error, { componentStack }) {
    this.props.crashReporter.reportRenderError(error, componentStack);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <LaunchScreen>
        <Wordmark size={56} color={colors.onPrimary} />
        <EmptyState
          title="Something went wrong"
          hint="Everything that you saved is safe, and is still being sent."
          action={{ label: 'Back to Home', onPress: () => this.setState({ hasError: false }) }}
        />
      </LaunchScreen>
    );
  }
}
