import {
  MathUtils,
  Mesh,
  MeshLambertMaterial,
  Scene,
  SphereGeometry,
  type Vector3,
} from 'three';
import type {BodyId} from '../body/bodyVariants';
import {
  BALL_RADIUS_METERS,
  computeBallPosition,
  computeContactPosition,
} from '../motion/ball';
import {samplePose} from '../motion/motion';
import type {Shot} from '../shot';
import {createLights, FLOOR_SHADOW_NAME} from './lights';
import {loadPlayer, type Player} from './player';
import {createReferenceRacket} from './racket';

const BYSTANDER_BODY_ID = 'heavy';
const BYSTANDER_SHIRT_COLOR = '#e6e2d8';
const BYSTANDER_POSITION_METERS = [1.5, 0, 0.35] as const;

const players = new Map<string, Player>();
const lights = createLights();
const ball = new Mesh(
  new SphereGeometry(BALL_RADIUS_METERS, 16, 12),
  new MeshLambertMaterial({color: '#d3ea1e'}),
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

/** The moving parts of a shot. Stages share their objects: use one at a time. */
export class Stage {
  readonly scene = new Scene().add(lights, ball);
  private readonly contactPosition: Vector3;

  private constructor(
    private readonly shot: Shot,
    readonly player: Player,
    private readonly bystander?: Player,
  ) {
    lights.rotation.y = -MathUtils.degToRad(shot.camera.bearingDegrees);
    player.materials.shirt.color.set(shot.shirtColor);
    player.racketMount.visible = shot.hasRacket;
    player.rig.setPose(samplePose(shot.motion, 0));
    this.contactPosition = computeContactPosition(player.rig.grip);
    this.scene.add(player.group);
    lights.getObjectByName(FLOOR_SHADOW_NAME)!.visible =
      shot.backdrop !== 'transparent';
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
