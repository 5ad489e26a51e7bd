import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';

import {GradientFill} from 'components/GradientFill';
import {colors, layout} from 'theme';

import {styles} from './styles';

const CORNER_RADIUS_RATIO = 116 / 512;
const VIEWFINDER_PATH =
  'M76 156V112A36 36 0 0 1 112 76H156M356 76H400A36 36 0 0 1 436 112V156M436 356V400A36 36 0 0 1 400 436H356';
const RACKET_PATH =
  'M0-186C76-186 130-132 130-60C130 4 88 42 52 78C34 96 22 110 22 130V186A14 14 0 0 1 8 200H-8A14 14 0 0 1-22 186V130C-22 110-34 96-52 78C-88 42-130 4-130-60C-130-132-76-186 0-186ZM-30 62Q0 69 30 62L0 100Z';
const LENS_HIGHLIGHT_PATH = 'M-25.5-32.5A36 36 0 0 1-25.5-83.5';
const LENS_CENTER_Y = -58;
const HOLE_COUNT = 10;
const HOLE_RING_RADIUS = 92;

const HOLES_PATH = Array.from({length: HOLE_COUNT}, (_, index) => {
  const angleRadians = (2 * Math.PI * index) / HOLE_COUNT;
  const x = HOLE_RING_RADIUS * Math.cos(angleRadians);
  const y = HOLE_RING_RADIUS * Math.sin(angleRadians) + LENS_CENTER_Y;
  return `M${x.toFixed(1)} ${y.toFixed(1)}m-12.5 0a12.5 12.5 0 1 0 25 0a12.5 12.5 0 1 0 -25 0Z`;
}).join('');

interface Props {
  size: number;
}

export function Logo({size}: Props): ReactElement {
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * CORNER_RADIUS_RATIO,
  };
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      <GradientFill />
      <Svg
        width={size}
        height={size}
        viewBox="0 0 512 512"
        style={layout.overlay}>
        <Path
          d={VIEWFINDER_PATH}
          fill="none"
          stroke={colors.contentPrimary}
          strokeWidth={24}
          strokeLinecap="round"
        />
        <G transform="translate(226 286) rotate(45) scale(1.04)">
          <Path
            d={RACKET_PATH + HOLES_PATH}
            fill={colors.contentPrimary}
            fillRule="evenodd"
          />
          <Circle cy={LENS_CENTER_Y} r={60} fill={colors.surfaceLow} />
          <Path
            d={LENS_HIGHLIGHT_PATH}
            fill="none"
            stroke={colors.bestScoreColor}
            strokeWidth={15}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}
