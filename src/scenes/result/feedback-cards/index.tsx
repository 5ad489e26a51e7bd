import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Overline} from 'components/Overline';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import type {Measurement} from 'features/analysis';
import {isNearMiss} from 'features/feedback';
import type {Analysis} from 'features/history';
import {useFeedback} from 'i18n/useFeedback';
import {layout} from 'theme';

import {RangeBar} from '../range-bar';
import {styles} from './styles';

interface Props {
  analysis: Analysis;
}

interface ChangeCardProps extends Props {
  measurement: Measurement | undefined;
  /** Reserves the range bar's height until `measurement` has loaded. */
  isLoading: boolean;
}

export function ChangeCard({
  analysis,
  measurement,
  isLoading,
}: ChangeCardProps): ReactElement {
  const {t} = useTranslation();
  const {instruction, reason} = useFeedback().describeFix(analysis);
  return (
    <Panel style={styles.card}>
      {analysis.isFixFineTuning ? (
        <Overline icon="tune-variant" label={t('result.fineTune')} />
      ) : (
        <>
          <View style={[layout.overlay, styles.accentBorder]} />
          <Overline
            icon="target"
            color="accentText"
            label={t('result.change')}
          />
        </>
      )}
      <Text role="heading" variant="messageTitle">
        {instruction}
      </Text>
      <Text color="contentSecondary">
        {measurement && isNearMiss(measurement)
          ? t(`feedback.nearMissReason.${measurement.phase}`)
          : reason}
      </Text>
      {(measurement || isLoading) && (
        <View style={styles.rangeBar}>
          {measurement && <RangeBar measurement={measurement} />}
        </View>
      )}
    </Panel>
  );
}

export function WorksCard({analysis}: Props): ReactElement {
  const {t} = useTranslation();
  const {describePraise} = useFeedback();
  return (
    <Panel style={styles.card}>
      <Overline
        icon="check-circle"
        color="positiveText"
        label={t('result.works')}
      />
      <Text variant="rowTitle">
        {describePraise(analysis.strokeId, analysis.worksCriterionId)}
      </Text>
    </Panel>
  );
}
