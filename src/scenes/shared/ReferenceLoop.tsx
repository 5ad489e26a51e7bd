import type {ReactElement} from 'react';

import {REFERENCES} from 'assets/references';
import {SwingLoop} from 'components/SwingLoop';
import type {StrokeId} from 'features/strokes';
import {useServices} from 'services/ServicesContext';
import {layout} from 'theme';

import {useIsMirrored} from './useHandedness';

interface Props {
  strokeId: StrokeId;
  isPlaying: boolean;
}

/** Covers its parent with the stroke's reference swing, without the pose overlay. */
export function ReferenceLoop({strokeId, isPlaying}: Props): ReactElement {
  const {assetResolver} = useServices();
  const isMirrored = useIsMirrored('template');
  const reference = REFERENCES[strokeId];

  return (
    <SwingLoop
      rating={reference.loadRating()}
      videoUri={assetResolver.getVideoUri(reference.video)}
      posterSource={reference.still}
      isPlaying={isPlaying}
      isMirrored={isMirrored}
      hasOverlay={false}
      style={layout.overlay}
    />
  );
}
