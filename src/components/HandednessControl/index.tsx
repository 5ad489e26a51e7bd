import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SegmentedControl} from 'components/SegmentedControl';
import type {Handedness} from 'features/strokes';

const DISPLAY_ORDER: Handedness[] = ['left', 'right'];

interface Props {
  value: Handedness;
  onChange(handedness: Handedness): void;
}

export function HandednessControl({value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <SegmentedControl
      label={t('strokes.racketArm')}
      options={DISPLAY_ORDER.map(side => ({
        value: side,
        label: t(`strokes.side.${side}`),
        icon:
          side === value ? `hand-back-${side}` : `hand-back-${side}-outline`,
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
