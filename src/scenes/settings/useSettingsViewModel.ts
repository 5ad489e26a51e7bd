import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useSnackbar} from 'components/Snackbar';
import {
  deleteAllData,
  selectSettings,
  updateSettings,
  useAppDispatch,
  useAppSelector,
} from 'data';
import type {LanguageSetting} from 'i18n';

interface SettingsViewModel {
  language: LanguageSetting;
  isConfirmingDeletion: boolean;
  isDeleting: boolean;
  setLanguage(language: LanguageSetting): void;
  requestDeletion(): void;
  cancelDeletion(): void;
  confirmDeletion(): Promise<void>;
}

export function useSettingsViewModel(): SettingsViewModel {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [deletionStatus, setDeletionStatus] = useState<
    'idle' | 'confirming' | 'deleting'
  >('idle');

  async function confirmDeletion(): Promise<void> {
    setDeletionStatus('deleting');
    const result = await dispatch(deleteAllData());
    setDeletionStatus('idle');
    showSnackbar(t(`settings.deleteAll.${result}`));
  }

  return {
    language: useAppSelector(selectSettings).language,
    isConfirmingDeletion: deletionStatus === 'confirming',
    isDeleting: deletionStatus === 'deleting',
    setLanguage: language => dispatch(updateSettings({language})),
    requestDeletion: () => setDeletionStatus('confirming'),
    cancelDeletion: () => setDeletionStatus('idle'),
    confirmDeletion,
  };
}
