import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {BackButton} from 'components/BackButton';
import {useLayoutSize} from 'components/hooks/useLayoutSize';
import {Text} from 'components/Text';
import {layout} from 'theme';

import {styles} from './styles';

interface Props {
  title: string;
  /** Defaults to the back button; pass null for nothing. */
  left?: ReactNode;
  right?: ReactNode;
}

export function HeaderBar({
  title,
  left = <BackButton />,
  right,
}: Props): ReactElement {
  // Equal side slots centre the title. Their minimum widths keep a long title off the controls.
  const [leftSize, handleLeftLayout] = useLayoutSize();
  const [rightSize, handleRightLayout] = useLayoutSize();
  return (
    <View style={styles.bar}>
      <View style={styles.leftControl} onLayout={handleLeftLayout}>
        {left}
      </View>
      <View style={[layout.fill, {minWidth: leftSize.width}]} />
      <Text
        role="heading"
        variant="sectionTitle"
        align="center"
        style={styles.title}>
        {title}
      </Text>
      <View style={[layout.fill, {minWidth: rightSize.width}]} />
      <View style={styles.rightControl} onLayout={handleRightLayout}>
        {right}
      </View>
    </View>
  );
}
