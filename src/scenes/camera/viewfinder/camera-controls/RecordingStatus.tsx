import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {layout} from 'theme';

import {
  MAX_DURATION_SECONDS,
  MIN_DURATION_SECONDS,
  type RecorderState,
} from '../useRecorder';
import {styles} from './styles';

interface Props {
  state: RecorderState;
  isPreparingClip: boolean;
  hasTorchCountdown: boolean;
}

export function RecordingStatus({
  state,
  isPreparingClip,
  hasTorchCountdown,
}: Props): ReactElement {
  const {t} = useTranslation();
  if (state.phase === 'recording') {
    return (
      <View accessible role="timer" style={[layout.row, styles.status]}>
        <View style={styles.recordingDot} />
        <Text variant="messageTitle">
          {formatDuration(Math.min(state.elapsedSeconds, MAX_DURATION_SECONDS))}
        </Text>
        <Text variant="controlLabel" color="contentSecondary">
          / {formatDuration(MAX_DURATION_SECONDS)}
        </Text>
      </View>
    );
  }
  const hint =
    hasTorchCountdown && state.phase === 'idle'
      ? 'torchCountdown'
      : state.phase;
  return (
    <View style={styles.status}>
      <Text variant="controlLabel" color="contentSecondary" align="center">
        {t(`camera.status.${isPreparingClip ? 'preparing' : hint}`, {
          minSeconds: MIN_DURATION_SECONDS,
          maxSeconds: MAX_DURATION_SECONDS,
        })}
      </Text>
    </View>
  );
}

/** `seconds` is below 60. */
function formatDuration(seconds: number): string {
  return `0:${String(seconds).padStart(2, '0')}`;
}
