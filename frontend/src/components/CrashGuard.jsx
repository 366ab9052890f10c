import { Component, createContext } from 'react';
import { currentTranslator } from '../i18n/language.js';
import { EmptyState } from './EmptyState.jsx';

export const CrashReporterContext = createContext(undefined);

/** Reports a crash among its children and offers a way out: back with `onBack`, otherwise another try. */
export class CrashGuard extends Component {
  static contextType = CrashReporterContext;
  static getDerivedStateFromError = () => ({ crashed: true });

  state = { crashed: false };

  componentDidCatch(error) {
    this.context?.report(error);
  }

  render() {
    const { children, onBack } = this.props;
    if (!this.state.crashed) return children;
    const t = currentTranslator();
    const action = onBack
      ? { label: t('common.back'), icon: 'arrow-back', onPress: onBack }
      : { label: t('common.retry'), icon: 'refresh', onPress: () => this.setState({ crashed: false }) };
    return (
      <EmptyState
        icon="construct-outline"
        tone="warn"
        title={t('common.notLoaded')}
        hint={t('errors.server/failed')}
        action={action}
      />
    );
  }
}
