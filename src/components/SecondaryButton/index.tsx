import type {ReactElement} from 'react';

import {BaseButton, type ButtonProps} from 'components/BaseButton';

import {styles} from './styles';

export function SecondaryButton({
  style,
  ...buttonProps
}: ButtonProps): ReactElement {
  return <BaseButton {...buttonProps} style={[styles.button, style]} />;
}
