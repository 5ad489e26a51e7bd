import {memo, useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type {HistoryEntry} from 'features/progress';
import {formatDelta} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';

import {useDateLabels} from '../useDateLabels';
import {DeleteAction} from './DeleteAction';
import {RowCard} from './RowCard';
import {styles} from './styles';

interface Props extends HistoryEntry {
  /** The row was the last one swiped open. */
  isOpen: boolean;
  onOpenChange(analysisId: string, isOpen: boolean): void;
  onDeleteRequest(analysisId: string): void;
}

/** Opens its Result on a tap. A swipe, a long press or a screen reader action offers deletion. */
export const HistoryRow = memo(function SwipeableHistoryRow({
  isOpen,
  onOpenChange,
  onDeleteRequest,
  ...entry
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  const {formatDay, formatTime} = useDateLabels();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const {id, createdAt, score, source} = entry.analysis;
  const day = formatDay(createdAt);
  const time = formatTime(createdAt);
  const labelParts = [
    t('history.rowLabel', {score, day, time}),
    entry.delta !== null && formatDelta(entry.delta),
    entry.isPersonalBest && t('history.personalBest'),
    source === 'template' && t('common.reference'),
  ];

  useEffect(() => {
    const swipeable = swipeableRef.current;
    // The cleanup closes this row when another one opens.
    return isOpen ? () => swipeable?.close() : undefined;
  }, [isOpen]);

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDeleteRequest(id);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={() => onOpenChange(id, true)}
      onSwipeableWillClose={() => onOpenChange(id, false)}
      containerStyle={styles.swipeable}
      renderRightActions={progress => (
        <DeleteAction
          label={t('history.deleteLabel', {score, day, time})}
          isOpen={isOpen}
          swipeProgress={progress}
          onPress={requestDeletion}
        />
      )}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
        onAccessibilityAction={requestDeletion}
        onPress={() => navigation.navigate('Result', {analysisId: id})}
        onLongPress={requestDeletion}>
        {({pressed}) => (
          <RowCard
            {...entry}
            day={day}
            time={time}
            isHighlighted={pressed || isOpen}
          />
        )}
      </Pressable>
    </Swipeable>
  );
});
