import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import ErrorState from './ErrorState';
import Screen from './Screen';

const RecoveryScreen = ({ onRetry }) => {
  const { t } = useTranslation();
  return (
    <Screen hasBackButton={false}>
      <ErrorState
        icon="construct-outline"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
};

/** Replaces its children with a recovery screen after a render error. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
