import {useState, type ReactElement} from 'react';
import {View, type NativeScrollEvent} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

import type {Analysis} from 'features/history';
import type {Insights} from 'features/progress';

import {FocusNextCard} from './FocusNextCard';
import {ImprovedCard} from './ImprovedCard';
import {CARD_GAP, CARD_WIDTH, styles} from './styles';

const PAGE_INDEXES = [0, 1];

interface Props {
  improved: Insights['improved'];
  focusNext: Analysis;
  onAnalysisPress(analysisId: string): void;
}

export function InsightCarousel({
  improved,
  focusNext,
  onAnalysisPress,
}: Props): ReactElement {
  const focusNextCard = (
    <FocusNextCard
      analysis={focusNext}
      onPress={() => onAnalysisPress(focusNext.id)}
    />
  );
  if (!improved) {
    return focusNextCard;
  }
  return (
    <Pager>
      <ImprovedCard
        {...improved}
        onPress={() => onAnalysisPress(improved.analysis.id)}
      />
      {focusNextCard}
    </Pager>
  );
}

function Pager({
  children,
}: {
  children: [ReactElement, ReactElement];
}): ReactElement {
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={CARD_WIDTH + CARD_GAP}
        decelerationRate="fast"
        scrollEventThrottle={50}
        onScroll={event => setPageIndex(computePageIndex(event.nativeEvent))}
        style={styles.pager}
        contentContainerStyle={styles.pages}>
        {PAGE_INDEXES.map(index => (
          <View key={index} style={styles.page}>
            {children[index]}
          </View>
        ))}
      </ScrollView>
      <View style={styles.dots}>
        {PAGE_INDEXES.map(index => (
          <View
            key={index}
            style={[styles.dot, index === pageIndex && styles.activeDot]}
          />
        ))}
      </View>
    </>
  );
}

function computePageIndex({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): number {
  const scrollRange = contentSize.width - layoutMeasurement.width;
  return contentOffset.x > scrollRange / 2 ? 1 : 0;
}
