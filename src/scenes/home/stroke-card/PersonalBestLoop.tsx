import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {SwingLoop} from 'components/SwingLoop';
import {useAnalysisRating, useClipUri, usePosterUri} from 'data';
import type {Analysis} from 'features/history';
import {layout} from 'theme';

import {styles} from './styles';

interface Props {
  analysis: Analysis;
  isPlaying: boolean;
}

export function PersonalBestLoop({analysis, isPlaying}: Props): ReactElement {
  const rating = useAnalysisRating(analysis);
  const clipUri = useClipUri(analysis).value;
  const posterUri = usePosterUri(analysis).value;
  return (
    <View style={[layout.center, styles.video]}>
      {rating.value && (
        <SwingLoop
          rating={rating.value}
          videoUri={clipUri}
          posterSource={posterUri ? {uri: posterUri} : null}
          isPlaying={isPlaying}
          style={layout.overlay}
        />
      )}
      {rating.status === 'unavailable' && (
        <Icon name="video-off-outline" size={28} color="contentTertiary" />
      )}
    </View>
  );
}
