import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {layout} from 'theme';

import {MIN_DURATION_SECONDS, type RecorderState} from '../useRecorder';
import {DurationRing} from './DurationRing';
import {styles} from './styles';

interface Props {
  state: RecorderState;
  canRecord: boolean;
  onPress(): void;
}

export function RecordButton({state, canRecord, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const isRecording = state.phase === 'recording';
  const isDisabled = isRecording
    ? state.elapsedSeconds < MIN_DURATION_SECONDS
    : !canRecord;
  return (
    <Touchable
      aria-label={t(`camera.recordButton.${state.phase}`)}
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.center, styles.recordButton]}>
      {isRecording ? (
        <>
          <DurationRing elapsedSeconds={state.elapsedSeconds} />
          <Text
            variant="captionText"
            color="contentSecondary"
            allowFontScaling={false}
            style={styles.minDurationLabel}>
            {t('camera.seconds', {seconds: MIN_DURATION_SECONDS})}
          </Text>
        </>
      ) : (
        <View style={[layout.overlay, styles.idleRing]} />
      )}
      <View
        style={[
          layout.center,
          styles.recordFace,
          isDisabled && styles.disabledFace,
        ]}>
        {isRecording && <View style={styles.stopSquare} />}
        {state.phase === 'countdown' && <Icon name="close" size={30} />}
      </View>
    </Touchable>
  );
}
