import {useState} from 'react';

import type {VideoUri} from 'components/ClipVideo';
import {useClipUri} from 'data';
import type {AnalysisInput} from 'features/history';

import {useIsMirrored} from './useHandedness';

export interface ClipSource {
  /** Null while loading, and when the file is missing or cannot be played. */
  videoUri: VideoUri | null;
  isLoading: boolean;
  isMirrored: boolean;
  handlePlayerError(): void;
}

export function useClipSource(analysis: AnalysisInput): ClipSource {
  const {status, value} = useClipUri(analysis);
  const [hasPlayerError, setHasPlayerError] = useState(false);
  return {
    videoUri: hasPlayerError ? null : value,
    isLoading: status === 'loading',
    isMirrored: useIsMirrored(analysis.source),
    handlePlayerError: () => setHasPlayerError(true),
  };
}
