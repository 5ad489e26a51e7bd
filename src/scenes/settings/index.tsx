import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native-paper';

import {AppSignature} from 'components/AppSignature';
import {ConfirmationDialog} from 'components/ConfirmationDialog';
import {HandednessControl} from 'components/HandednessControl';
import {HeaderBar} from 'components/HeaderBar';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {SettingsRow} from 'components/SettingsRow';
import {Text} from 'components/Text';
import type {SceneProps} from 'scenes/routes';
import {useHandedness} from 'scenes/shared/useHandedness';

import {LanguagePanel} from './LanguagePanel';
import {styles} from './styles';
import {useRestorePurchases} from './useRestorePurchases';
import {useSettingsViewModel} from './useSettingsViewModel';

export function SettingsScene({
  navigation,
}: SceneProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const viewModel = useSettingsViewModel();
  const {handedness, setHandedness} = useHandedness();
  const {restorePurchases, isRestoring} = useRestorePurchases();
  return (
    <Screen header={<HeaderBar title={t('settings.title')} />}>
      <Panel style={styles.armPanel}>
        <Text role="heading" variant="sectionTitle">
          {t('strokes.racketArm')}
        </Text>
        <HandednessControl value={handedness} onChange={setHandedness} />
      </Panel>
      <LanguagePanel
        value={viewModel.language}
        onChange={viewModel.setLanguage}
      />
      <Panel isPadded={false}>
        <SettingsRow
          icon="restore"
          title={t('settings.restorePurchases')}
          trailing={isRestoring && <ActivityIndicator size={20} />}
          aria-busy={isRestoring}
          disabled={isRestoring}
          onPress={() => restorePurchases()}
        />
        <SettingsRow
          hasTopDivider
          icon="information-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Panel>
      <Panel isPadded={false}>
        <SettingsRow
          isDestructive
          icon="trash-can-outline"
          title={t('settings.deleteAll.title')}
          caption={t('settings.deleteAll.caption')}
          trailing={viewModel.isDeleting && <ActivityIndicator size={20} />}
          disabled={viewModel.isDeleting}
          onPress={viewModel.requestDeletion}
        />
      </Panel>
      <AppSignature style={styles.signature} />
      <ConfirmationDialog
        isVisible={viewModel.isConfirmingDeletion}
        title={t('settings.deleteAll.question')}
        message={t('settings.deleteAll.warning')}
        confirmLabel={t('settings.deleteAll.confirm')}
        onConfirm={viewModel.confirmDeletion}
        onDismiss={viewModel.cancelDeletion}
      />
    </Screen>
  );
}
