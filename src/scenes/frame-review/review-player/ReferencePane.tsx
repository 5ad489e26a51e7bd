import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {REFERENCES} from 'assets/references';
import {SwingVideo} from 'components/SwingVideo';
import type {StrokeRating} from 'features/analysis';
import {findMeasurement} from 'features/feedback';
import {createSplitFraming} from 'features/framing';
import {alignPlayback, type Playback} from 'features/playback';
import type {CriterionId} from 'features/strokes';
import {useServices} from 'services/ServicesContext';
import {layout} from 'theme';

import {PaneCaptions} from './PaneCaptions';
import {styles} from './styles';

interface Props {
  comparedRating: StrokeRating;
  comparedPlayback: Playback;
  criterionId: CriterionId | undefined;
  isMirrored: boolean;
}

/** Shows the stroke's reference in the same phase and at the same scale as the compared clip. */
export function ReferencePane({
  comparedRating,
  comparedPlayback,
  criterionId,
  isMirrored,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {assetResolver} = useServices();
  const reference = REFERENCES[comparedRating.strokeId];
  const rating = reference.loadRating();
  const measurement = criterionId && findMeasurement(rating, criterionId);
  const framing = useMemo(
    () => createSplitFraming(rating, comparedRating),
    [rating, comparedRating],
  );
  const [hasPlayerError, setHasPlayerError] = useState(false);

  // A reference that ends first waits on its last frame for the next playback.
  const [endedPlayback, setEndedPlayback] = useState<Playback | null>(null);
  const hasEnded = endedPlayback === comparedPlayback;
  const playback = useMemo(
    () =>
      hasEnded
        ? {frameIndex: rating.frames.length - 1, rate: 0}
        : alignPlayback(comparedPlayback, comparedRating, rating),
    [hasEnded, comparedPlayback, comparedRating, rating],
  );

  return (
    <View style={layout.fill}>
      <SwingVideo
        videoUri={
          hasPlayerError ? null : assetResolver.getVideoUri(reference.video)
        }
        track={rating}
        framing={framing}
        playback={playback}
        measurement={measurement}
        hasValueLabel={false}
        isMirrored={isMirrored}
        onEnd={() => setEndedPlayback(comparedPlayback)}
        onError={() => setHasPlayerError(true)}
        style={[layout.fill, styles.splitVideo]}
      />
      <PaneCaptions title={t('common.reference')} measurement={measurement} />
    </View>
  );
}
