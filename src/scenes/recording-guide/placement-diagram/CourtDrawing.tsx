import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';

import {GradientFill} from 'components/GradientFill';
import {colors, layout} from 'theme';

import {DIAGRAM_SIZE, NET_Y, PHONE_POSITION, PLAYER_POSITION} from './geometry';

const LINE_COLOR = colors.contentPrimary;
const COURT_STOPS = [
  {offset: 0, color: colors.courtFar},
  {offset: 1, color: colors.courtNear},
];

/** Relative to the player, at 30 units per metre: 30° to 60°, out to 6 m. */
const SECTOR_PATH = 'M0 0L90-155.9A180 180 0 0 1 155.9-90Z';
/** The part of the sector from 4 m to 6 m. */
const PHONE_ZONE_PATH =
  'M60-103.9L90-155.9A180 180 0 0 1 155.9-90L103.9-60A120 120 0 0 0 60-103.9Z';

interface Props {
  isMirrored: boolean;
}

export function CourtDrawing({isMirrored}: Props): ReactElement {
  return (
    <View style={[layout.overlay, isMirrored && layout.mirrored]}>
      <GradientFill direction="down" stops={COURT_STOPS} />
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${DIAGRAM_SIZE.width} ${DIAGRAM_SIZE.height}`}
        style={layout.overlay}>
        <CourtLines />
        <G transform={`translate(${PLAYER_POSITION.x} ${PLAYER_POSITION.y})`}>
          <CameraAngle />
          <PlayerFigure />
        </G>
      </Svg>
    </View>
  );
}

function CourtLines(): ReactElement {
  return (
    <>
      <Path
        d="M24 0V228M334 0V228M179 0V208M24 208H334"
        stroke={LINE_COLOR}
        strokeOpacity={0.16}
        strokeWidth={1.5}
      />
      <Path
        d={`M24 ${NET_Y}H334`}
        stroke={LINE_COLOR}
        strokeOpacity={0.85}
        strokeWidth={2.5}
      />
      <Circle cx={24} cy={NET_Y} r={4} fill={LINE_COLOR} />
      <Circle cx={334} cy={NET_Y} r={4} fill={LINE_COLOR} />
    </>
  );
}

function CameraAngle(): ReactElement {
  const phoneX = PHONE_POSITION.x - PLAYER_POSITION.x;
  const phoneY = PHONE_POSITION.y - PLAYER_POSITION.y;
  return (
    <>
      <Path d={SECTOR_PATH} fill={LINE_COLOR} fillOpacity={0.06} />
      <Path d={PHONE_ZONE_PATH} fill={LINE_COLOR} fillOpacity={0.11} />
      <G
        fill="none"
        stroke={LINE_COLOR}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path d="M0-16V-124" strokeDasharray="2 6" />
        <Path d="M-5-120L0-126L5-120M0-48A48 48 0 0 1 33.9-33.9" />
        <Path d={`M0 0L${phoneX} ${phoneY}`} strokeWidth={2} />
      </G>
    </>
  );
}

function PlayerFigure(): ReactElement {
  return (
    <>
      <Rect x={-18} y={-6} width={36} height={15} rx={7.5} fill={LINE_COLOR} />
      <Path
        d="M16 2L27 4"
        stroke={LINE_COLOR}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Path
        d="M27 4H38"
        stroke={colors.racketLineColor}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Ellipse cx={44} cy={4} rx={9} ry={7.5} fill={colors.racketLineColor} />
      <Circle
        cy={-1}
        r={8.5}
        fill={LINE_COLOR}
        stroke={colors.courtNear}
        strokeWidth={2.5}
      />
    </>
  );
}
