import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {FramingCorners} from 'components/FramingCorners';
import {HeaderBar} from 'components/HeaderBar';
import type {IconName} from 'components/Icon';
import {IconNote} from 'components/IconNote';
import {Panel} from 'components/Panel';
import {PrimaryButton} from 'components/PrimaryButton';
import {Screen} from 'components/Screen';
import {SecondaryButton} from 'components/SecondaryButton';
import {StatusMessage} from 'components/StatusMessage';
import type {StrokeId} from 'features/strokes';
import {useClipImport} from 'scenes/shared/useClipImport';

import type {CameraBlocker} from '../useCameraAccess';
import {styles} from './styles';

const BLOCKER_ICONS: Record<
  CameraBlocker,
  {statusIcon: IconName; actionIcon: IconName}
> = {
  undetermined: {statusIcon: 'camera-outline', actionIcon: 'camera-outline'},
  denied: {statusIcon: 'camera-off-outline', actionIcon: 'cog-outline'},
  unavailable: {statusIcon: 'camera-off-outline', actionIcon: 'refresh'},
  storage_full: {statusIcon: 'database-alert-outline', actionIcon: 'refresh'},
};

interface Props {
  strokeId: StrokeId;
  blocker: CameraBlocker;
  onResolve(): void;
}

export function CameraNotice({
  strokeId,
  blocker,
  onResolve,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {startImport, isImporting} = useClipImport(strokeId);
  const {statusIcon, actionIcon} = BLOCKER_ICONS[blocker];
  return (
    <Screen
      header={<HeaderBar title={t(`guide.title.${strokeId}`)} />}
      footer={
        <>
          <SecondaryButton
            isCompact
            icon="image-multiple-outline"
            label={t('camera.importClip')}
            isLoading={isImporting}
            onPress={startImport}
          />
          <PrimaryButton
            icon={actionIcon}
            label={t(`camera.blocker.${blocker}.action`)}
            isDisabled={isImporting}
            onPress={onResolve}
          />
        </>
      }>
      <Panel isPadded={false} style={styles.panel}>
        <FramingCorners inset={18} color="trackFill" />
        <StatusMessage
          icon={statusIcon}
          title={t(`camera.blocker.${blocker}.title`)}
          message={t(`camera.blocker.${blocker}.message`)}>
          <IconNote
            icon="shield-lock-outline"
            label={t('common.clipsStayPrivate')}
          />
        </StatusMessage>
      </Panel>
    </Screen>
  );
}
