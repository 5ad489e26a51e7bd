import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Screen} from 'components/Screen';
import type {StrokeId} from 'features/strokes';
import {useServices} from 'services/ServicesContext';

import type {CameraBlocker} from '../useCameraAccess';
import {CameraControls} from './camera-controls';
import {styles} from './styles';
import {UnsavedRecordingDialog} from './unsaved-recording';
import {useViewfinderViewModel} from './useViewfinderViewModel';
import {ViewfinderOverlay} from './ViewfinderOverlay';

interface Props {
  strokeId: StrokeId;
  onBlocked(blocker: CameraBlocker): void;
}

export function Viewfinder({strokeId, onBlocked}: Props): ReactElement {
  const {CameraView} = useServices().camera;
  const viewModel = useViewfinderViewModel(strokeId, onBlocked);
  const {cameraRef, state} = viewModel.recorder;
  return (
    <Screen
      isScrollable={false}
      hasTopInset={false}
      contentStyle={styles.content}
      footer={<CameraControls viewModel={viewModel} />}>
      <View style={styles.preview}>
        <CameraView
          ref={cameraRef}
          isActive={viewModel.isCameraActive}
          style={StyleSheet.absoluteFill}
          onReady={viewModel.handleCameraReady}
          onUnavailable={() => onBlocked('unavailable')}
        />
        <ViewfinderOverlay
          strokeId={strokeId}
          recorderState={state}
          wasInterrupted={viewModel.wasInterrupted}
        />
      </View>
      <UnsavedRecordingDialog {...viewModel.saver} />
    </Screen>
  );
}
