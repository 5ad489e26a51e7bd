import type {ReactElement} from 'react';
import Animated, {
  useAnimatedProps,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

import {colors, layout} from 'theme';

import type {PosePaths} from './posePaths';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const COMPACT_SCALE = 0.5;

interface Layer {
  name: keyof PosePaths;
  color: string;
  width: number;
}

/** In drawing order. The dark outlines keep the lines visible on a bright court. */
const STROKE_LAYERS: Layer[] = [
  {name: 'bones', color: colors.overlayOutline, width: 4.75},
  {name: 'racket', color: colors.overlayOutline, width: 5.75},
  {name: 'bones', color: colors.contentPrimary, width: 2.5},
  {name: 'racket', color: colors.racketLineColor, width: 3.5},
  {name: 'joints', color: colors.contentPrimary, width: 7.5},
  {name: 'racketTip', color: colors.racketLineColor, width: 7.5},
];

interface Props {
  paths: DerivedValue<PosePaths>;
  /** Draws at half size and without the racket trail. */
  isCompact: boolean;
}

/** Draws skeleton, racket and trail. A change of `paths` causes no React render. */
export function PoseOverlay({paths, isCompact}: Props): ReactElement {
  const trailProps = useAnimatedProps(() => ({
    d: isCompact ? '' : paths.get().trail,
  }));
  return (
    <Svg width="100%" height="100%" style={layout.overlay}>
      <AnimatedPath
        animatedProps={trailProps}
        fill={colors.racketLineColor}
        fillOpacity={0.85}
        stroke={colors.overlayOutline}
        strokeWidth={0.5}
      />
      {STROKE_LAYERS.map(({name, color, width}, index) => (
        <StrokeLayer
          key={index}
          paths={paths}
          name={name}
          color={color}
          width={isCompact ? width * COMPACT_SCALE : width}
        />
      ))}
    </Svg>
  );
}

function StrokeLayer({
  paths,
  name,
  color,
  width,
}: Layer & Pick<Props, 'paths'>): ReactElement {
  const pathProps = useAnimatedProps(() => ({d: paths.get()[name]}));
  return (
    <AnimatedPath
      testID={`overlay-${name}`}
      animatedProps={pathProps}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
