import {Component} from 'react';
import FailureState from 'common/EmptyState/FailureState';

/** Keeps an error in drawing from leaving a blank screen. */
export default class ErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasFailed ? (
      <FailureState
        title="Something went wrong"
        message="Everything that was saved is still here."
        onRetry={() => this.setState({hasFailed: false})}
      />
    ) : (
      this.props.children
    );
  }
}
