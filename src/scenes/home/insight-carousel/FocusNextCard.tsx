import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Text} from 'components/Text';
import type {Analysis} from 'features/history';
import {useFeedback} from 'i18n/useFeedback';

import {InsightCard} from './InsightCard';

interface Props {
  analysis: Analysis;
  onPress(): void;
}

export function FocusNextCard({analysis, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const {instruction} = useFeedback().describeFix(analysis);
  const strokeName = t(`strokes.name.${analysis.strokeId}`);
  return (
    <InsightCard
      tone="accent"
      icon="target"
      title={t('home.focusNext')}
      summary={`${strokeName}, ${instruction}`}
      onPress={onPress}>
      <Text variant="buttonLabel">{instruction}</Text>
      <Text variant="captionText" color="contentSecondary">
        {strokeName}
      </Text>
    </InsightCard>
  );
}
