import {MathUtils, Vector3, type Vector2Tuple} from 'three';
import type {Player} from '../../renderer/page/player';
import type {RacketRecord, SceneRecord} from '../records';
import {dressPlayer} from './outfits';
import {createRandomShot} from './poses';
import {createRandomRacket, type Racket} from './rackets';
import {sampleOffset, sampleUniform} from './random';
import {rasterizeObjects, type Layer, type View} from './rasterizer';
import {createRandomView, PIXELS_PER_METER} from './views';

const RACKETS_PER_SCENE = 3;
/** A racket turns in the hand, so that the hand alone does not give its direction. */
const MAX_GRIP_TILT_RADIANS = MathUtils.degToRad(32);
const MAX_GRIP_ROLL_RADIANS = MathUtils.degToRad(90);

interface RenderedScene {
  record: SceneRecord;
  /** The body, then each racket. */
  layers: Layer[];
}

function projectPoint(point: Vector3, view: View): Vector2Tuple {
  const {x, y} = point.clone().applyMatrix4(view.projection);
  return [x, y];
}

function createHeldRacket({racketMount}: Player): Racket {
  const racket = createRandomRacket();
  const {group} = racket;
  group.position.copy(racketMount.position);
  group.quaternion.copy(racketMount.quaternion);
  group.scale.setScalar(sampleUniform(0.94, 1.14));
  group
    .rotateX(sampleOffset(MAX_GRIP_TILT_RADIANS))
    .rotateZ(sampleOffset(MAX_GRIP_TILT_RADIANS))
    .rotateY(sampleOffset(MAX_GRIP_ROLL_RADIANS));
  return racket;
}

function describeRacket(
  {group, tipMeters, headMeters}: Racket,
  {bounds}: Layer,
  view: View,
): RacketRecord {
  const [tip, head, grip] = [tipMeters, headMeters, 0].map(y =>
    group.localToWorld(new Vector3(0, y, 0)),
  );
  const viewRay = grip.clone().sub(view.cameraPosition).normalize();
  return {
    bounds,
    tip: projectPoint(tip, view),
    head: projectPoint(head, view),
    grip: projectPoint(grip, view),
    shaftDepth: tip.clone().sub(grip).normalize().dot(viewRay),
  };
}

export function renderRandomScene(player: Player): RenderedScene {
  const {pose, bearingDegrees} = createRandomShot();
  player.setPose(pose);
  const joints = player.rig.getJoints();
  const shoulders = joints.leftShoulder.clone().lerp(joints.rightShoulder, 0.5);
  const hips = joints.leftHip.clone().lerp(joints.rightHip, 0.5);
  const view = createRandomView(shoulders, bearingDegrees);
  const bodyLayer = rasterizeObjects([player.group, dressPlayer(player)], view);
  const rackets = Array.from({length: RACKETS_PER_SCENE}, () =>
    createHeldRacket(player),
  );
  const racketLayers = rackets.map(({group}) =>
    rasterizeObjects([group], view, bodyLayer),
  );
  return {
    record: {
      bounds: bodyLayer.bounds,
      racketWrist: projectPoint(joints.rightWrist, view),
      freeWrist: projectPoint(joints.leftWrist, view),
      torsoLengthPx: shoulders.distanceTo(hips) * PIXELS_PER_METER,
      rackets: rackets.map((racket, index) =>
        describeRacket(racket, racketLayers[index], view),
      ),
    },
    layers: [bodyLayer, ...racketLayers],
  };
}
