import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CaptionedTitle} from 'components/CaptionedTitle';
import {useLayoutSize} from 'components/hooks/useLayoutSize';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Measurement} from 'features/analysis';
import {isOnTarget} from 'features/feedback';
import type {StrokeId} from 'features/strokes';
import {useFeedback} from 'i18n/useFeedback';
import {layout} from 'theme';

import {FaultIcon} from '../FaultIcon';
import {MIN_NOTE_HEIGHT, styles} from './styles';

const ICON_SIZE = 30;

interface Props {
  strokeId: StrokeId;
  /** Undefined shows a usage hint. */
  measurement: Measurement | undefined;
  faults: Measurement[];
}

export function FrameNote({
  strokeId,
  measurement,
  faults,
}: Props): ReactElement {
  const {t} = useTranslation();
  // The note never shrinks, so the video keeps its size during scrubbing.
  const [{height}, handleLayout] = useLayoutSize();
  const minHeight = Math.max(MIN_NOTE_HEIGHT, Math.floor(height));
  const hasFaults = faults.length > 0;

  return (
    <View
      accessible
      aria-live="polite"
      onLayout={handleLayout}
      style={[styles.note, {minHeight}]}>
      {measurement ? (
        <MeasurementNote
          strokeId={strokeId}
          measurement={measurement}
          faults={faults}
        />
      ) : (
        <>
          <Icon name="gesture-tap" size={ICON_SIZE} color="contentSecondary" />
          <CaptionedTitle
            title={
              hasFaults
                ? t('review.hint.faults', {count: faults.length})
                : t('review.hint.noFaults')
            }
            caption={t(
              hasFaults ? 'review.hint.tapMarker' : 'review.hint.tapPhase',
            )}
          />
        </>
      )}
    </View>
  );
}

function MeasurementNote({
  strokeId,
  measurement,
  faults,
}: Props & {measurement: Measurement}): ReactElement {
  const {t} = useTranslation();
  const {describeFix, describePraise, formatValue, formatTarget} =
    useFeedback();
  const values = {
    metric: t(`feedback.metric.${measurement.metric}`),
    value: formatValue(measurement),
    target: formatTarget(measurement),
  };
  if (isOnTarget(measurement)) {
    return (
      <>
        <Icon name="check-circle" size={ICON_SIZE} color="positiveText" />
        <CaptionedTitle
          title={describePraise(strokeId, measurement.id)}
          caption={t('review.onTarget', values)}
        />
      </>
    );
  }

  const faultNumber = faults.indexOf(measurement) + 1;
  const {instruction} = describeFix({
    strokeId,
    fixCriterionId: measurement.id,
    fixDirection: measurement.direction,
    isFixFineTuning: false,
  });
  return (
    <>
      {faultNumber > 0 ? (
        <FaultIcon size={ICON_SIZE} />
      ) : (
        <Icon name="target" size={ICON_SIZE} color="accentText" />
      )}
      <CaptionedTitle
        title={instruction}
        caption={t('review.offTarget', values)}
        style={layout.fill}
      />
      {faultNumber > 0 && faults.length > 1 && (
        <Text variant="captionText" color="contentSecondary">
          {t('review.faultCounter', {
            number: faultNumber,
            total: faults.length,
          })}
        </Text>
      )}
    </>
  );
}
