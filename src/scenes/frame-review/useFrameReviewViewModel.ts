import {useState} from 'react';

import type {Measurement, StrokeRating} from 'features/analysis';
import {
  findFaults,
  findFrameMeasurement,
  findMeasurement,
} from 'features/feedback';
import type {Phase} from 'features/strokes';
import {useServices} from 'services/ServicesContext';

import {useTransport, type Transport} from './useTransport';

interface FrameReviewViewModel {
  transport: Transport;
  /** The measurements that have a critical mark, in time order. */
  faults: Measurement[];
  /** The subject of the note; undefined unless paused on a key frame. */
  measurement: Measurement | undefined;
  selectPhase(phase: Phase): void;
  selectFault(fault: Measurement): void;
}

export function useFrameReviewViewModel(
  rating: StrokeRating,
): FrameReviewViewModel {
  const {haptics} = useServices();
  const {fixCriterionId, keyFrameIndexes} = rating;
  const fixPhase = findMeasurement(rating, fixCriterionId)?.phase ?? 'contact';
  const transport = useTransport(rating, keyFrameIndexes[fixPhase]);
  const [selectedCriterionId, setSelectedCriterionId] =
    useState(fixCriterionId);

  function selectPhase(phase: Phase): void {
    haptics.playEffect('selection');
    transport.seekToFrame(keyFrameIndexes[phase]);
  }

  function selectFault({id, phase}: Measurement): void {
    haptics.playEffect('impact');
    setSelectedCriterionId(id);
    transport.seekToFrame(keyFrameIndexes[phase]);
  }

  const {isPlaying, playback} = transport;
  return {
    transport,
    faults: findFaults(rating),
    measurement: isPlaying
      ? undefined
      : findFrameMeasurement(rating, playback.frameIndex, selectedCriterionId),
    selectPhase,
    selectFault,
  };
}
