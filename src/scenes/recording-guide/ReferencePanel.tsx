import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {FramingCorners} from 'components/FramingCorners';
import {Icon} from 'components/Icon';
import {Overline} from 'components/Overline';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {StrokeId} from 'features/strokes';
import {ReferenceLoop} from 'scenes/shared/ReferenceLoop';
import {layout} from 'theme';

import {styles} from './styles';

/** The ball that each stroke's criteria assume. */
const BALL_FEEDS: Record<StrokeId, 'waist' | 'chest' | 'lob'> = {
  forehand: 'waist',
  backhand: 'waist',
  fh_volley: 'chest',
  bh_volley: 'chest',
  bandeja: 'lob',
  vibora: 'lob',
  kick_smash: 'lob',
};

interface Props {
  strokeId: StrokeId;
}

export function ReferencePanel({strokeId}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Panel isPadded={false} style={styles.referencePanel}>
      <ReferencePlayer strokeId={strokeId} />
      <View style={styles.referenceText}>
        <Overline label={t('common.reference')} />
        <Text variant="messageTitle">{t('guide.reference.title')}</Text>
        <Text color="contentSecondary">{t('guide.reference.caption')}</Text>
        <View style={layout.row}>
          <Icon name="tennis-ball" size={18} />
          <Text variant="chipLabel" style={layout.shrink}>
            {t(`guide.feed.${BALL_FEEDS[strokeId]}`)}
          </Text>
        </View>
      </View>
    </Panel>
  );
}

function ReferencePlayer({strokeId}: Props): ReactElement {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [isPlaying, setIsPlaying] = useState(!isMotionReduced);
  return (
    <View style={styles.referencePlayer}>
      <ReferenceLoop strokeId={strokeId} isPlaying={isPlaying} />
      <FramingCorners inset={12} cornerSize={22} />
      <Touchable
        aria-label={t(
          isPlaying ? 'guide.reference.pause' : 'guide.reference.play',
        )}
        onPress={() => setIsPlaying(!isPlaying)}
        style={styles.playButton}>
        <View style={[layout.center, styles.playIcon]}>
          <Icon name={isPlaying ? 'pause' : 'play'} size={18} />
        </View>
      </Touchable>
    </View>
  );
}
