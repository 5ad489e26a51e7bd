import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from 'components/PrimaryButton';
import {Screen} from 'components/Screen';
import {StatusMessage} from 'components/StatusMessage';

interface Props {
  children: ReactNode;
  onReset(): void;
}

interface State {
  hasError: boolean;
}

/** Catches a render error. Resetting remounts `children`, which restarts the navigator. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  resetError = (): void => {
    this.props.onReset();
    this.setState({hasError: false});
  };

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return <RenderErrorScreen onReset={this.resetError} />;
  }
}

function RenderErrorScreen({onReset}: Pick<Props, 'onReset'>): ReactElement {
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
