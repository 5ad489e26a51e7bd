import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {CaptionedTitle} from 'components/CaptionedTitle';
import {Icon, type IconName} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import {layout} from 'theme';

import {styles} from './styles';

interface Props extends ComponentProps<typeof Touchable> {
  title: string;
  caption?: string;
  /** An icon's name, or an element of the same size. */
  icon: IconName | ReactElement;
  /** Defaults to a chevron; pass null for nothing. */
  trailing?: ReactNode;
  hasTopDivider?: boolean;
  isDestructive?: boolean;
}

export function SettingsRow({
  title,
  caption,
  icon,
  trailing = <Icon name="chevron-right" color="contentTertiary" />,
  hasTopDivider = false,
  isDestructive = false,
  style,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={caption}
      style={[styles.row, style]}
      {...touchableProps}>
      <View style={[layout.center, styles.icon]}>
        {typeof icon === 'string' ? (
          <Icon
            name={icon}
            color={isDestructive ? 'accentText' : 'contentSecondary'}
          />
        ) : (
          icon
        )}
      </View>
      <View
        style={[layout.row, styles.content, hasTopDivider && styles.divider]}>
        <CaptionedTitle
          title={title}
          caption={caption}
          color={isDestructive ? 'accentText' : 'contentPrimary'}
          style={[layout.fill, caption !== undefined && styles.captioned]}
        />
        {trailing}
      </View>
    </Touchable>
  );
}
