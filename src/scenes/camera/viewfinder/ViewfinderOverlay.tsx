import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FramingCorners} from 'components/FramingCorners';
import {createFadeStops, GradientFill} from 'components/GradientFill';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {VideoLabel} from 'components/VideoLabel';
import type {StrokeId} from 'features/strokes';
import {useSceneNavigation} from 'scenes/routes';
import {useHandedness} from 'scenes/shared/useHandedness';
import {colors, layout} from 'theme';

import {styles} from './styles';
import type {RecorderState} from './useRecorder';

/** Keeps the status bar readable over a bright sky. */
const STATUS_BAR_FADE_STOPS = createFadeStops(colors.screenBackground);

interface Props {
  strokeId: StrokeId;
  recorderState: RecorderState;
  wasInterrupted: boolean;
}

export function ViewfinderOverlay({
  strokeId,
  recorderState,
  wasInterrupted,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  const insets = useSafeAreaInsets();
  const {handedness} = useHandedness();
  const isCountingDown = recorderState.phase === 'countdown';
  return (
    <View
      style={[
        styles.overlay,
        isCountingDown && styles.dimmed,
        {paddingTop: insets.top},
      ]}>
      <GradientFill
        direction="down"
        stops={STATUS_BAR_FADE_STOPS}
        style={styles.statusBarFade}
      />
      <View style={[layout.row, styles.topBar]}>
        <IconButton
          icon="close"
          label={t('common.close')}
          backgroundColor="videoLabelFill"
          onPress={navigation.goBack}
        />
        <View style={styles.title}>
          <VideoLabel
            isLarge
            label={`${t(`strokes.name.${strokeId}`)} · ${t(`strokes.arm.${handedness}`)}`}
            style={styles.label}
          />
        </View>
      </View>
      <View aria-live="assertive" style={[layout.fill, layout.center]}>
        <FramingCorners inset={18} />
        {isCountingDown && (
          <Text role="timer" variant="countdownValue">
            {recorderState.remainingSeconds}
          </Text>
        )}
      </View>
      <View aria-live="polite" style={layout.center}>
        {wasInterrupted ? (
          <VideoLabel
            isLarge
            label={t('camera.interrupted')}
            style={[styles.label, styles.warningLabel]}
          />
        ) : (
          <VideoLabel
            isLarge
            label={t('camera.framingHint')}
            style={styles.label}
          />
        )}
      </View>
    </View>
  );
}
