import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {HeaderBar} from 'components/HeaderBar';
import {PrimaryButton} from 'components/PrimaryButton';
import {Screen} from 'components/Screen';
import {SecondaryButton} from 'components/SecondaryButton';
import type {StrokeId} from 'features/strokes';

import {RacketArmSwitch} from './RacketArmSwitch';
import {StrokeTile} from './stroke-tile';
import {styles} from './styles';
import {usePreviewFrameIndex} from './usePreviewFrameIndex';
import {useStrokePickerViewModel} from './useStrokePickerViewModel';

const OVERHEAD_ROW: StrokeId[] = ['bandeja', 'vibora', 'kick_smash'];
const TILE_ROWS: StrokeId[][] = [
  ['forehand', 'backhand'],
  ['fh_volley', 'bh_volley'],
  OVERHEAD_ROW,
];

export function StrokePickerScene(): ReactElement {
  const {t} = useTranslation();
  const viewModel = useStrokePickerViewModel();
  const frameIndex = usePreviewFrameIndex();
  return (
    <Screen
      header={<HeaderBar title={t('picker.title')} />}
      footer={
        <>
          <SecondaryButton
            isCompact
            label={t('picker.analyseReference')}
            caption={viewModel.isPro ? undefined : t('picker.alwaysFree')}
            isLoading={viewModel.isStartingReference}
            onPress={viewModel.analyzeReference}
          />
          <PrimaryButton
            icon="video"
            label={t('picker.filmStroke')}
            isLoading={viewModel.isCheckingQuota}
            onPress={viewModel.openRecordingGuide}
          />
        </>
      }>
      <View
        role="radiogroup"
        aria-label={t('picker.title')}
        style={styles.grid}>
        {TILE_ROWS.map(row => (
          <View
            key={row[0]}
            style={[styles.row, row === OVERHEAD_ROW && styles.overheadRow]}>
            {row.map(strokeId => (
              <StrokeTile
                key={strokeId}
                strokeId={strokeId}
                frameIndex={frameIndex}
                isSelected={strokeId === viewModel.strokeId}
                onPress={() => viewModel.selectStroke(strokeId)}
              />
            ))}
          </View>
        ))}
      </View>
      <RacketArmSwitch />
    </Screen>
  );
}
