import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from 'components/PrimaryButton';
import {Screen} from 'components/Screen';
import {StatusMessage} from 'components/StatusMessage';

interface State {
  hasError: boolean;
}

/** Catches a render error. Resetting remounts `children`, which restarts the navigator. */
export class ErrorBoundary extends Component<{children: ReactNode}, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <RenderErrorScreen onReset={() => this.setState({hasError: false})} />
    );
  }
}

function RenderErrorScreen({onReset}: {onReset(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen
      footer={
        <PrimaryButton
          icon="home-outline"
          label={t('errors.unexpected.backToHome')}
          onPress={onReset}
        />
      }>
      <StatusMessage
        icon="alert-outline"
        title={t('errors.unexpected.title')}
        message={t('errors.unexpected.message')}
      />
    </Screen>
  );
}
