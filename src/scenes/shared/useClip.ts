import {useState} from 'react';

import type {VideoUri} from 'components/ClipVideo';
import {useClipUri} from 'data';
import type {AnalysisInput} from 'features/history';

import {useHandedness} from './useHandedness';

export interface Clip {
  /** Null while loading, and when the file is missing or cannot be played. */
  videoUri: VideoUri | null;
  isLoading: boolean;
  isMirrored: boolean;
  handlePlayerError(): void;
}

export function useClip(analysis: AnalysisInput): Clip {
  const {status, value} = useClipUri(analysis);
  const [hasPlayerError, setHasPlayerError] = useState(false);
  return {
    videoUri: hasPlayerError ? null : value,
    isLoading: status === 'loading',
    isMirrored: useIsMirrored(analysis.source),
    handlePlayerError: () => setHasPlayerError(true),
  };
}

/** References show a right-handed player, so left-handed players see them mirrored. */
export function useIsMirrored(source: AnalysisInput['source']): boolean {
  const {handedness} = useHandedness();
  return source === 'template' && handedness === 'left';
}
