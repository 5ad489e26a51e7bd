import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {HeaderBar} from 'components/HeaderBar';
import {PrimaryButton} from 'components/PrimaryButton';
import {Screen} from 'components/Screen';
import {SecondaryButton} from 'components/SecondaryButton';
import type {SceneProps} from 'scenes/routes';

import {LightingTip} from './LightingTip';
import {PlacementDiagram} from './placement-diagram';
import {ReferencePanel} from './ReferencePanel';
import {styles} from './styles';
import {useRecordingGuideViewModel} from './useRecordingGuideViewModel';

export function RecordingGuideScene({
  route,
}: SceneProps<'RecordingGuide'>): ReactElement {
  const {t} = useTranslation();
  const {strokeId} = route.params;
  const viewModel = useRecordingGuideViewModel(strokeId);
  return (
    <Screen
      header={<HeaderBar title={t(`guide.title.${strokeId}`)} />}
      footer={
        <View style={styles.actions}>
          <SecondaryButton
            icon="image-multiple-outline"
            label={t('guide.import')}
            isLoading={viewModel.isImporting}
            onPress={viewModel.startImport}
            style={styles.importButton}
          />
          <PrimaryButton
            icon="record-circle-outline"
            label={t('guide.record')}
            isLoading={viewModel.isCheckingQuota}
            isDisabled={viewModel.isImporting}
            onPress={viewModel.openCamera}
            style={styles.recordButton}
          />
        </View>
      }>
      <ReferencePanel strokeId={strokeId} />
      <PlacementDiagram strokeId={strokeId} handedness={viewModel.handedness} />
      <LightingTip />
    </Screen>
  );
}
