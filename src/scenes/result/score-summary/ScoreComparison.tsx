import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CaptionedTitle} from 'components/CaptionedTitle';
import {getDeltaIcon} from 'components/DeltaBadge';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {HistoryEntry} from 'features/progress';
import {formatDelta} from 'i18n';

import {styles} from './styles';

interface Props {
  entry: HistoryEntry;
}

/** Shows the change from the previous score, or why there is none. */
export function ScoreComparison({
  entry: {analysis, delta},
}: Props): ReactElement {
  const {t} = useTranslation();
  if (analysis.source === 'template') {
    return (
      <CaptionedTitle
        align="center"
        title={t('common.reference')}
        caption={t('result.referenceCaption')}
      />
    );
  }
  if (delta === null) {
    return (
      <CaptionedTitle
        align="center"
        title={t('result.firstScore')}
        caption={t('result.firstScoreCaption')}
      />
    );
  }

  const color = delta > 0 ? 'positiveText' : 'negativeDeltaText';
  const changeKey = delta > 0 ? 'result.upFrom' : 'result.downFrom';
  return (
    <>
      <View style={styles.delta}>
        <Icon name={getDeltaIcon(delta)} color={color} />
        <Text variant="displayTitle" color={color}>
          {formatDelta(delta)}
        </Text>
      </View>
      <Text variant="captionText" color="contentSecondary" align="center">
        {delta === 0
          ? t('result.unchanged')
          : t(changeKey, {score: analysis.score - delta})}
      </Text>
    </>
  );
}
