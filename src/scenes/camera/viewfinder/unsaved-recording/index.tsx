import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmationDialog} from 'components/ConfirmationDialog';

import type {RecordingSaver} from './useRecordingSaver';

/** Stays open until the recording is saved or the player discards it. */
export function UnsavedRecordingDialog({
  isSaving,
  unsavedRecording,
  saveRecording,
  discardRecording,
}: RecordingSaver): ReactElement | null {
  const {t} = useTranslation();
  if (!unsavedRecording) {
    return null;
  }

  const messageKey = unsavedRecording.isStorageFull
    ? 'storageFull'
    : 'saveFailed';
  return (
    <ConfirmationDialog
      isVisible={!isSaving}
      isDismissable={false}
      title={t('errors.unsavedRecording.title')}
      message={t(`errors.unsavedRecording.${messageKey}`)}
      confirmLabel={t('common.retry')}
      dismissLabel={t('errors.unsavedRecording.discard')}
      onConfirm={() => saveRecording(unsavedRecording.clip)}
      onDismiss={discardRecording}
    />
  );
}
