import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Measurement} from 'features/analysis';
import {isOnTarget} from 'features/feedback';
import {useFeedback} from 'i18n/useFeedback';

import {LabelRow, type RangeLabel} from './LabelRow';
import {computeRangePositions} from './rangeScale';
import {styles} from './styles';

interface Props {
  measurement: Measurement;
}

/** Shows the measured value against its target range. */
export function RangeBar({measurement}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatValue, formatTarget} = useFeedback();
  const {value, targetStart, targetEnd} = computeRangePositions(measurement);
  const isInsideTarget = isOnTarget(measurement);
  const labels: RangeLabel[] = [
    {
      text: t('result.ownValue', {value: formatValue(measurement)}),
      color: isInsideTarget ? 'contentPrimary' : 'accentText',
      position: value,
    },
    {
      text: t('result.target', {target: formatTarget(measurement)}),
      color: 'positiveText',
      position: (targetStart + targetEnd) / 2,
    },
  ];
  labels.sort((first, second) => first.position - second.position);

  return (
    <>
      <View style={styles.track}>
        <View
          style={[
            styles.target,
            {left: `${100 * targetStart}%`, right: `${100 * (1 - targetEnd)}%`},
          ]}
        />
        <View
          style={[
            styles.value,
            isInsideTarget && styles.positiveValue,
            {left: `${100 * value}%`},
          ]}
        />
      </View>
      <LabelRow first={labels[0]} second={labels[1]} />
    </>
  );
}
