import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ViewfinderViewModel} from '../useViewfinderViewModel';
import {RecordButton} from './RecordButton';
import {RecordingStatus} from './RecordingStatus';
import {SideButton} from './SideButton';
import {styles} from './styles';

interface Props {
  viewModel: ViewfinderViewModel;
}

export function CameraControls({viewModel}: Props): ReactElement {
  const {t} = useTranslation();
  const {recorder, selfTimerSeconds, isPreparingClip} = viewModel;
  const {phase} = recorder.state;
  const isBusy = phase !== 'idle' || isPreparingClip;
  const pressHandlers = {
    idle: viewModel.requestRecording,
    countdown: recorder.cancelRecording,
    recording: recorder.stopRecording,
  };
  return (
    <>
      <RecordingStatus
        state={recorder.state}
        isPreparingClip={isPreparingClip}
        hasTorchCountdown={viewModel.hasTorchCountdown}
      />
      <View style={styles.buttons}>
        <SideButton
          icon="timer-outline"
          label={t('camera.selfTimer')}
          value={
            selfTimerSeconds > 0
              ? t('camera.seconds', {seconds: selfTimerSeconds})
              : t('camera.selfTimerOff')
          }
          isDisabled={isBusy}
          onPress={viewModel.cycleSelfTimer}
        />
        <RecordButton
          state={recorder.state}
          canRecord={viewModel.canRecord}
          onPress={pressHandlers[phase]}
        />
        {phase === 'recording' ? (
          <SideButton
            icon="restart"
            label={t('camera.restart')}
            onPress={viewModel.restartRecording}
          />
        ) : (
          <SideButton
            icon="image-multiple-outline"
            label={t('guide.import')}
            isDisabled={isBusy}
            onPress={viewModel.startImport}
          />
        )}
      </View>
    </>
  );
}
