import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useLayoutSize} from 'components/hooks/useLayoutSize';
import {spreadItems} from 'components/spreadItems';
import {Text} from 'components/Text';
import type {ColorName} from 'theme';

import {styles} from './styles';

export interface RangeLabel {
  text: string;
  color: ColorName;
  /** From 0 to 1 along the bar. */
  position: number;
}

interface Props {
  first: RangeLabel;
  second: RangeLabel;
}

/** Centres two labels under their positions as far as they fit; otherwise they wrap. */
export function LabelRow({first, second}: Props): ReactElement {
  const [{width: rowWidth}, handleRowLayout] = useLayoutSize();
  const [{width: firstWidth}, handleFirstLayout] = useLayoutSize();
  const [{width: secondWidth}, handleSecondLayout] = useLayoutSize();
  const [firstCenter, secondCenter] = spreadItems(
    [
      {center: first.position * rowWidth, width: firstWidth},
      {center: second.position * rowWidth, width: secondWidth},
    ],
    rowWidth,
  );
  // Offsets from the labels' positions at the start of the row; 0 when they wrap.
  const firstOffset = firstCenter - firstWidth / 2;
  const secondOffset = secondCenter - secondWidth / 2 - firstWidth;

  return (
    <View onLayout={handleRowLayout} style={styles.labelRow}>
      <Text
        variant="chipLabel"
        color={first.color}
        onLayout={handleFirstLayout}
        style={[styles.label, {left: firstOffset}]}>
        {first.text}
      </Text>
      <Text
        variant="chipLabel"
        color={second.color}
        onLayout={handleSecondLayout}
        style={[styles.label, {left: secondOffset}]}>
        {second.text}
      </Text>
    </View>
  );
}
