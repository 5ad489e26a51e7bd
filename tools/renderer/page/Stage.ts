import {
  Box3,
  Group,
  MathUtils,
  Mesh,
  MeshPhongMaterial,
  PlaneGeometry,
  ShadowMaterial,
  SphereGeometry,
  Vector3,
} from 'three';
import type {BodyId} from '../body/bodyVariants';
import {
  BALL_RADIUS_METERS,
  computeBallPosition,
  computeContactPosition,
} from '../motion/ball';
import {samplePose} from '../motion/motion';
import type {Shot} from '../shot';
import {loadPlayer, type Player} from './player';
import {createReferenceRacket} from './racket';
import {KEY_LIGHT_DIRECTION} from './raster/Shader';

const BYSTANDER_BODY_ID = 'heavy';
const BYSTANDER_SHIRT_COLOR = '#e6e2d8';
const BYSTANDER_POSITION_METERS = [2.1, 0, -0.3] as const;
const SHADOW_MARGIN_METERS = 0.24;

const players = new Map<string, Player>();
const floorShadow = new Mesh(
  new PlaneGeometry().rotateX(-Math.PI / 2),
  new ShadowMaterial({opacity: 0.36}),
);
const ball = new Mesh(
  new SphereGeometry(BALL_RADIUS_METERS, 16, 12),
  new MeshPhongMaterial({shininess: 1, color: '#d3ea1e'}),
);

async function loadCachedPlayer(
  role: 'player' | 'bystander',
  bodyId: BodyId,
): Promise<Player> {
  const key = `${role}/${bodyId}`;
  if (!players.has(key)) {
    const player = await loadPlayer(bodyId);
    player.racketMount.add(createReferenceRacket());
    players.set(key, player);
  }
  return players.get(key)!;
}

/** Shading the floor is costly, so it extends only as far as the shadow. */
function fitFloorToShadow(joints: Vector3[]): void {
  const light = new Vector3(...KEY_LIGHT_DIRECTION);
  const worldToFloor = floorShadow.quaternion.clone().invert();
  const bounds = new Box3()
    .setFromPoints(
      joints.map(joint =>
        joint
          .applyQuaternion(worldToFloor)
          .addScaledVector(light, -joint.y / light.y),
      ),
    )
    .expandByScalar(SHADOW_MARGIN_METERS);
  bounds.getSize(floorShadow.scale);
  bounds
    .getCenter(floorShadow.position)
    .applyQuaternion(floorShadow.quaternion);
}

/** The moving parts of a shot. Stages share their objects: use one at a time. */
export class Stage {
  readonly scene = new Group().add(floorShadow, ball);
  private readonly contactPosition: Vector3;

  private constructor(
    private readonly shot: Shot,
    readonly player: Player,
    private readonly bystander?: Player,
  ) {
    floorShadow.rotation.y = -MathUtils.degToRad(shot.camera.bearingDegrees);
    player.materials.shirt.color.set(shot.shirtColor);
    player.racketMount.traverse(part => {
      part.visible = shot.hasRacket;
    });
    player.rig.setPose(samplePose(shot.motion, 0));
    this.contactPosition = computeContactPosition(player.rig.grip);
    this.scene.add(player.group);
    floorShadow.visible = shot.backdrop !== 'transparent';
    if (bystander) {
      bystander.materials.shirt.color.set(BYSTANDER_SHIRT_COLOR);
      bystander.group.position.set(...BYSTANDER_POSITION_METERS);
      this.scene.add(bystander.group);
    }
  }

  static async loadShot(shot: Shot): Promise<Stage> {
    const player = await loadCachedPlayer('player', shot.bodyId);
    const bystander =
      shot.bystanderMotion &&
      (await loadCachedPlayer('bystander', BYSTANDER_BODY_ID));
    return new Stage(shot, player, bystander);
  }

  setTime(timeSeconds: number): void {
    const {motion, bystanderMotion, hasRacket} = this.shot;
    this.player.setPose(samplePose(motion, timeSeconds));
    fitFloorToShadow(Object.values(this.player.rig.getJoints()));
    if (bystanderMotion) {
      this.bystander?.setPose(samplePose(bystanderMotion, timeSeconds));
    }
    if (motion.ball) {
      ball.position.copy(
        computeBallPosition(motion.ball, this.contactPosition, timeSeconds),
      );
    }
    ball.visible =
      hasRacket && motion.ball !== undefined && ball.position.y > 0;
  }
}
