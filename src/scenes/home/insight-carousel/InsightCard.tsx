import type {ReactElement, ReactNode} from 'react';

import {createFadeStops, GradientFill} from 'components/GradientFill';
import type {IconName} from 'components/Icon';
import {Overline} from 'components/Overline';
import {Panel} from 'components/Panel';
import {Touchable} from 'components/Touchable';
import {colors} from 'theme';

import {styles} from './styles';

interface Props {
  tone: 'positive' | 'accent';
  icon: IconName;
  title: string;
  /** The content in words, for screen readers. */
  summary: string;
  children: ReactNode;
  onPress(): void;
}

export function InsightCard({
  tone,
  icon,
  title,
  summary,
  children,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={`${title}: ${summary}`}
      onPress={onPress}
      style={styles.touchable}>
      <Panel isPadded={false} style={styles.card}>
        <GradientFill
          stops={createFadeStops(colors[`${tone}Container`])}
          style={styles.tint}
        />
        <Overline icon={icon} color={`${tone}Text`} label={title} />
        {children}
      </Panel>
    </Touchable>
  );
}
