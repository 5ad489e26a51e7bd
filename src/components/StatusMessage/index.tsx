import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import type {IconName} from 'components/Icon';
import {StatusIcon} from 'components/StatusIcon';
import {Text} from 'components/Text';

import {styles} from './styles';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** An empty or error state, centred in the available space. */
export function StatusMessage({
  icon,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <View aria-live="polite" style={styles.container}>
      <View style={styles.iconRing}>
        <StatusIcon icon={icon} size={96} />
      </View>
      <Text role="heading" variant="messageTitle" align="center">
        {title}
      </Text>
      <Text variant="bodyLarge" color="contentSecondary" align="center">
        {message}
      </Text>
      {children && <View style={styles.children}>{children}</View>}
    </View>
  );
}
