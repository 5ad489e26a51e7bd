import {useId, type ReactElement} from 'react';
import {Defs, LinearGradient, Path, Stop} from 'react-native-svg';

interface Props {
  /** SVG path data of the area under a line. */
  path: string;
  color: string;
}

/** Fills an area inside an `Svg` with `color`, fading out downwards. */
export function FadingArea({path, color}: Props): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.3} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}
