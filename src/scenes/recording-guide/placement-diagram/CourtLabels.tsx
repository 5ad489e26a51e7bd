import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {layout} from 'theme';

import {DIAGRAM_SIZE, NET_Y, PHONE_POSITION, PLAYER_POSITION} from './geometry';
import {styles} from './styles';

/** Larger labels would cover the drawing; the summary below it scales fully. */
const MAX_FONT_SCALE = 1.3;

interface Props {
  isMirrored: boolean;
}

export function CourtLabels({isMirrored}: Props): ReactElement {
  const {t} = useTranslation();
  const labels = [
    {text: t('guide.diagram.net'), x: 64, y: NET_Y, hasBackground: true},
    {text: t('guide.diagram.player'), x: 74, y: PLAYER_POSITION.y + 1},
    {text: t('guide.diagram.phone'), x: 290, y: 66},
    {text: '45°', x: 135, y: 117},
    {text: t('guide.distance.title'), x: 214, y: 138, hasBackground: true},
  ];

  /** Returns the style of a view whose content is centred on the diagram point (`x`, `y`). */
  function getAnchorStyle(x: number, y: number): StyleProp<ViewStyle> {
    const leftPercent = (100 * x) / DIAGRAM_SIZE.width;
    const topPercent = (100 * y) / DIAGRAM_SIZE.height;
    return [
      layout.center,
      styles.anchor,
      {
        left: `${isMirrored ? 100 - leftPercent : leftPercent}%`,
        top: `${topPercent}%`,
      },
    ];
  }

  return (
    <>
      {labels.map(({text, x, y, hasBackground}) => (
        <View key={text} style={getAnchorStyle(x, y)}>
          <View style={hasBackground && styles.labelBackground}>
            <Text variant="chipLabel" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {text}
            </Text>
          </View>
        </View>
      ))}
      <View style={getAnchorStyle(PHONE_POSITION.x, PHONE_POSITION.y)}>
        <View style={[layout.center, styles.phoneMarker]}>
          <Icon name="cellphone" />
        </View>
      </View>
    </>
  );
}
