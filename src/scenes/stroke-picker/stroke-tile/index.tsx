import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {type DerivedValue} from 'react-native-reanimated';

import {REFERENCES} from 'assets/references';
import {useSelectionStyle} from 'components/hooks/useSelectionStyle';
import {Panel} from 'components/Panel';
import {RadioMark} from 'components/RadioMark';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {StrokeId} from 'features/strokes';
import {useHandedness} from 'scenes/shared/useHandedness';
import {layout} from 'theme';

import {SpriteLoop} from './SpriteLoop';
import {styles} from './styles';

interface Props {
  strokeId: StrokeId;
  frameIndex: DerivedValue<number>;
  isSelected: boolean;
  onPress(): void;
}

export function StrokeTile({
  strokeId,
  frameIndex,
  isSelected,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {handedness} = useHandedness();
  const selectionStyle = useSelectionStyle(isSelected);
  const strokeName = t(`strokes.name.${strokeId}`);
  return (
    <Touchable
      role="radio"
      aria-label={strokeName}
      aria-checked={isSelected}
      onPress={onPress}
      style={layout.fill}>
      <Panel size="card" isPadded={false} style={styles.tile}>
        <View style={styles.preview}>
          <SpriteLoop
            sheet={REFERENCES[strokeId].previewSheet}
            frameIndex={frameIndex}
            isMirrored={handedness === 'left'}
          />
        </View>
        <View style={styles.labelBar}>
          <Animated.View
            style={[layout.overlay, styles.selectedLabelBar, selectionStyle]}
          />
          <Text variant="controlLabel">{strokeName}</Text>
        </View>
      </Panel>
      <Animated.View
        style={[layout.overlay, styles.selectedBorder, selectionStyle]}>
        <RadioMark isSelected />
      </Animated.View>
    </Touchable>
  );
}
