import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ClipVideo} from 'components/ClipVideo';
import {Icon} from 'components/Icon';
import {VideoLabel} from 'components/VideoLabel';
import type {PendingAnalysis} from 'features/history';
import {useClipSource} from 'scenes/shared/useClipSource';
import {layout} from 'theme';

import {styles} from './styles';

interface Props {
  analysis: PendingAnalysis;
}

/** Shows the first frame of the clip that could not be rated. */
export function ClipPreview({analysis}: Props): ReactElement {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const {videoUri, isLoading, isMirrored, handlePlayerError} =
    useClipSource(analysis);
  return (
    <View style={styles.preview}>
      <View
        style={[layout.overlay, layout.center, isMirrored && layout.mirrored]}>
        {videoUri !== null && isFocused && (
          <ClipVideo uri={videoUri} paused onError={handlePlayerError} />
        )}
        {videoUri === null && !isLoading && (
          <Icon name="video-off-outline" size={36} color="contentTertiary" />
        )}
      </View>
      <VideoLabel
        label={t(
          analysis.source === 'own' ? 'analysing.ownClip' : 'common.reference',
        )}
        style={styles.previewLabel}
      />
    </View>
  );
}
