import type {ReactElement} from 'react';

import {selectStrokeProgress, useAppSelector} from 'data';
import type {StrokeId} from 'features/strokes';

import {EmptyStrokeCard} from './EmptyStrokeCard';
import {PersonalBestCard} from './PersonalBestCard';

interface Props {
  strokeId: StrokeId;
  isPlaying: boolean;
  onPress(): void;
}

export function StrokeCard({
  strokeId,
  isPlaying,
  onPress,
}: Props): ReactElement {
  const {personalBest, trend, delta} = useAppSelector(state =>
    selectStrokeProgress(state, strokeId),
  );
  if (!personalBest) {
    return <EmptyStrokeCard strokeId={strokeId} onPress={onPress} />;
  }
  return (
    <PersonalBestCard
      personalBest={personalBest}
      trend={trend}
      delta={delta}
      isPlaying={isPlaying}
      onPress={onPress}
    />
  );
}
