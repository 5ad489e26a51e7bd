import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from 'components/PrimaryButton';
import {Screen} from 'components/Screen';
import {SecondaryButton} from 'components/SecondaryButton';
import {StatusMessage} from 'components/StatusMessage';
import type {LoadFailure} from 'data';

interface Props {
  cause: LoadFailure;
  onRetry(): void;
  onResetSettings(): void;
}

export function StorageErrorScreen({
  cause,
  onRetry,
  onResetSettings,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen
      footer={
        <>
          {cause === 'corrupt' && (
            <SecondaryButton
              isCompact
              label={t('errors.storage.resetSettings')}
              onPress={onResetSettings}
            />
          )}
          <PrimaryButton
            icon="refresh"
            label={t('common.retry')}
            onPress={onRetry}
          />
        </>
      }>
      <StatusMessage
        icon="database-alert-outline"
        title={t('errors.storage.title')}
        message={t(`errors.storage.message.${cause}`)}
      />
    </Screen>
  );
}
