import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Segment, type SegmentContent, type SegmentTone} from './Segment';
import {styles} from './styles';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly (SegmentContent & {value: Value})[];
  value: Value;
  tone?: SegmentTone;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value: selectedValue,
  tone = 'accent',
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(({value, ...content}) => (
        <Segment
          key={value}
          {...content}
          tone={tone}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
