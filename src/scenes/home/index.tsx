import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {HeaderBar} from 'components/HeaderBar';
import {IconButton} from 'components/IconButton';
import {IconNote} from 'components/IconNote';
import {Panel} from 'components/Panel';
import {PrimaryButton} from 'components/PrimaryButton';
import {Screen} from 'components/Screen';
import {STROKE_IDS} from 'features/strokes';
import type {SceneProps} from 'scenes/routes';

import {FirstStrokeCard} from './first-stroke-card';
import {InsightCarousel} from './insight-carousel';
import {QuotaBadge} from './quota-badge';
import {StrokeCard} from './stroke-card';
import {styles} from './styles';
import {useHomeViewModel} from './useHomeViewModel';

const LONG_LIST_FADE_HEIGHT = 36;

export function HomeScene({navigation}: SceneProps<'Home'>): ReactElement {
  const {t} = useTranslation();
  const viewModel = useHomeViewModel();
  const {improved, focusNext} = viewModel.insights;
  const openStrokePicker = (): void => navigation.navigate('StrokePicker');
  return (
    <Screen
      header={
        <HeaderBar
          title={t('common.appName')}
          left={
            <QuotaBadge onUpgradePress={() => navigation.navigate('Paywall')} />
          }
          right={
            <IconButton
              icon="cog-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }
      footer={
        <PrimaryButton
          icon="plus"
          label={t('home.newAnalysis')}
          onPress={openStrokePicker}
        />
      }
      bottomFadeHeight={focusNext ? LONG_LIST_FADE_HEIGHT : undefined}
      contentStyle={styles.content}
      onScroll={viewModel.handleScroll}>
      {viewModel.unreadableCount > 0 && (
        <Panel size="card">
          <IconNote
            icon="alert-outline"
            label={t('home.unreadableAnalyses', {
              count: viewModel.unreadableCount,
            })}
          />
        </Panel>
      )}
      <View style={styles.topSection}>
        {focusNext ? (
          <InsightCarousel
            improved={improved}
            focusNext={focusNext}
            onAnalysisPress={analysisId =>
              navigation.navigate('Result', {analysisId})
            }
          />
        ) : (
          <FirstStrokeCard onPress={openStrokePicker} />
        )}
      </View>
      {STROKE_IDS.map(strokeId => (
        <View
          key={strokeId}
          onLayout={event =>
            viewModel.setCardFrame(strokeId, event.nativeEvent.layout)
          }>
          <StrokeCard
            strokeId={strokeId}
            isPlaying={viewModel.playingStrokeIds.includes(strokeId)}
            onPress={() => navigation.navigate('StrokeHistory', {strokeId})}
          />
        </View>
      ))}
    </Screen>
  );
}
