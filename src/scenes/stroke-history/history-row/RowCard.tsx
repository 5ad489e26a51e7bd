import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';

import {DeltaBadge} from 'components/DeltaBadge';
import {Icon} from 'components/Icon';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {usePosterUri} from 'data';
import type {Analysis} from 'features/history';
import type {HistoryEntry} from 'features/progress';
import {useIsMirrored} from 'scenes/shared/useHandedness';
import {layout} from 'theme';

import {styles} from './styles';

interface Props extends HistoryEntry {
  day: string;
  time: string;
  isHighlighted: boolean;
}

export function RowCard({
  analysis,
  delta,
  isPersonalBest,
  day,
  time,
  isHighlighted,
}: Props): ReactElement {
  const {t} = useTranslation();
  const isReference = analysis.source === 'template';
  const caption = isReference ? `${t('common.reference')} · ${time}` : time;
  const scoreColor = isReference ? 'contentSecondary' : 'contentPrimary';
  return (
    <Panel
      size="card"
      isPadded={false}
      style={[
        layout.row,
        styles.card,
        isHighlighted && styles.highlightedCard,
      ]}>
      <Thumbnail analysis={analysis} />
      <View style={styles.details}>
        <Text variant="rowTitle">{day}</Text>
        <Text
          variant="captionText"
          color={isPersonalBest ? 'bestScoreColor' : 'contentSecondary'}>
          {isPersonalBest && (
            <Icon name="trophy" size={14} color="bestScoreColor" />
          )}
          {isPersonalBest ? ` ${t('history.personalBest')}` : caption}
        </Text>
      </View>
      {delta !== null && <DeltaBadge delta={delta} />}
      <Text
        variant="messageTitle"
        color={isPersonalBest ? 'bestScoreColor' : scoreColor}
        align="right"
        style={styles.score}>
        {analysis.score}
      </Text>
    </Panel>
  );
}

function Thumbnail({analysis}: {analysis: Analysis}): ReactElement {
  const poster = usePosterUri(analysis);
  const isMirrored = useIsMirrored(analysis.source);
  return (
    <View style={[layout.center, styles.thumbnail]}>
      {poster.value !== null && (
        <Image
          source={{uri: poster.value}}
          style={[styles.thumbnail, isMirrored && layout.mirrored]}
        />
      )}
      {poster.status === 'unavailable' && (
        <Icon name="video-off-outline" color="contentTertiary" />
      )}
    </View>
  );
}
