import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmationDialog} from 'components/ConfirmationDialog';
import {useSnackbar} from 'components/Snackbar';
import {deleteAnalysis, useAppDispatch} from 'data';

interface Props {
  /** Null hides the dialog. */
  analysisId: string | null;
  onClose(): void;
}

/** Asks for confirmation, then deletes the analysis. */
export function DeleteAnalysisDialog({
  analysisId,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  async function confirmDeletion(): Promise<void> {
    onClose();
    // The button can be pressed again while the dialog fades out.
    if (analysisId === null) {
      return;
    }
    const result = await dispatch(deleteAnalysis(analysisId));
    if (result === 'failed') {
      showSnackbar(t('history.deletion.failed'));
    }
  }

  return (
    <ConfirmationDialog
      isVisible={analysisId !== null}
      title={t('history.deletion.title')}
      message={t('history.deletion.message')}
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onDismiss={onClose}
    />
  );
}
