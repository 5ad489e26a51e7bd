import {useCallback} from 'react';

import {REFERENCES} from 'assets/references';
import {getPosterPath, readRating} from 'data/repositories/analysisFiles';
import type {StrokeRating} from 'features/analysis';
import type {Analysis, AnalysisInput} from 'features/history';
import type {AssetId} from 'services/assetResolver';
import {useServices} from 'services/ServicesContext';

import {type Resource, useResource} from './useResource';

export function useAnalysisRating({id}: Analysis): Resource<StrokeRating> {
  const {fileStore} = useServices();
  return useResource(
    useCallback(() => readRating(fileStore, id), [fileStore, id]),
  );
}

export function usePosterUri({id}: Analysis): Resource<string> {
  const {fileStore} = useServices();
  return useResource(
    useCallback(() => fileStore.resolveUri(getPosterPath(id)), [fileStore, id]),
  );
}

/** Loads the `source.uri` of an own clip or of a template's bundled video. */
export function useClipUri({
  strokeId,
  videoPath,
}: AnalysisInput): Resource<string | AssetId> {
  const {assetResolver, fileStore} = useServices();
  return useResource(
    useCallback(
      async () =>
        videoPath === null
          ? assetResolver.getVideoUri(REFERENCES[strokeId].video)
          : fileStore.resolveUri(videoPath),
      [assetResolver, fileStore, strokeId, videoPath],
    ),
  );
}
