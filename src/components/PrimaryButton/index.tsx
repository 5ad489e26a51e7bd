import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BaseButton, type ButtonProps} from 'components/BaseButton';
import {GradientFill} from 'components/GradientFill';
import {layout} from 'theme';

import {styles} from './styles';

export function PrimaryButton({
  style,
  ...buttonProps
}: ButtonProps): ReactElement {
  const isEnabled = !buttonProps.isDisabled;
  return (
    <BaseButton
      {...buttonProps}
      style={[isEnabled && styles.enabled, style]}
      background={
        <>
          {isEnabled && <GradientFill style={styles.gradient} />}
          <View style={[layout.overlay, styles.border]} />
        </>
      }
    />
  );
}
