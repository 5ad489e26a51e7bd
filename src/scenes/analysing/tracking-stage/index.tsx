import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useReducedMotion} from 'react-native-reanimated';

import {Panel} from 'components/Panel';
import {SwingVideo} from 'components/SwingVideo';
import {VideoLabel} from 'components/VideoLabel';
import type {PendingAnalysis} from 'features/history';
import {useClipSource} from 'scenes/shared/useClipSource';
import {layout} from 'theme';

import {ScanLine} from './ScanLine';
import {styles} from './styles';
import {useTrackedFrame} from './useTrackedFrame';

const PAUSED_PLAYBACK = {frameIndex: 0, rate: 0};

interface Props {
  analysis: PendingAnalysis;
}

export function TrackingStage({analysis}: Props): ReactElement {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  const strokeName = t(`strokes.name.${analysis.strokeId}`);
  return (
    <Panel isPadded={false} style={styles.stage}>
      <TrackedVideo analysis={analysis} />
      {!isMotionReduced && <ScanLine />}
      <VideoLabel
        label={
          analysis.source === 'own'
            ? strokeName
            : `${strokeName} · ${t('common.reference')}`
        }
        style={styles.label}
      />
    </Panel>
  );
}

function TrackedVideo({analysis}: Props): ReactElement {
  const clip = useClipSource(analysis);
  const {track, framing} = useTrackedFrame(analysis.handedness);
  return (
    <SwingVideo
      videoUri={clip.videoUri}
      track={track}
      framing={framing}
      playback={PAUSED_PLAYBACK}
      isMirrored={clip.isMirrored}
      onError={clip.handlePlayerError}
      style={layout.overlay}
    />
  );
}
