import {
  Group,
  Mesh,
  MeshPhongMaterial,
  SphereGeometry,
  Vector3,
  type ColorRepresentation,
  type Material,
} from 'three';
import type {Player} from '../../renderer/page/player';
import {paintTexture} from '../../renderer/page/textures';
import type {Joints} from '../../renderer/rig/Rig';
import {paintPrint} from './artwork';
import {sampleDarkColor, sampleEquipmentColor} from './colors';
import {createTube} from './tubes';
import {sampleBoolean, sampleItem, sampleUniform} from './random';

const SHIRT_TEXTURE_SIZE_PX = 128;
const SLEEVE_PROBABILITY = 0.15;
const WRISTBAND_PROBABILITY = 0.4;
const SKIRT_PROBABILITY = 0.15;
const CAP_PROBABILITY = 0.25;
const SIDES = ['left', 'right'] as const;

function createCloth(color: ColorRepresentation): Material {
  return new MeshPhongMaterial({color});
}

function createSleeve(
  shoulder: Vector3,
  elbow: Vector3,
  wrist: Vector3,
  cloth: Material,
): Mesh[] {
  const elbowRadius = sampleUniform(0.048, 0.062);
  const joint = new Mesh(new SphereGeometry(elbowRadius, 8, 6), cloth);
  joint.position.copy(elbow);
  return [
    createTube(shoulder, elbow, [0.062, elbowRadius], cloth),
    joint,
    createTube(elbow, wrist, [elbowRadius, 0.036], cloth),
  ];
}

/** A watch, a racket's cord or a sweatband, depending on the length. */
function createWristband(elbow: Vector3, wrist: Vector3): Mesh {
  const end = wrist.clone().lerp(elbow, sampleUniform(0.06, 0.36));
  return createTube(
    wrist,
    end,
    [0.034, 0.039],
    createCloth(sampleEquipmentColor()),
  );
}

function createSkirt(joints: Joints, cloth: Material): Mesh {
  const hips = joints.leftHip.clone().lerp(joints.rightHip, 0.5);
  const knees = joints.leftKnee.clone().lerp(joints.rightKnee, 0.5);
  return createTube(
    hips.clone().lerp(knees, -0.25),
    hips.lerp(knees, sampleUniform(0.4, 0.65)),
    [0.15, 0.27],
    cloth,
  );
}

function createCap(player: Player): Group {
  const cloth = createCloth(sampleEquipmentColor());
  const crown = new SphereGeometry(1, 10, 6)
    .scale(0.092, 0.075, 0.11)
    .translate(0, 0.095, 0.035);
  const visor = new SphereGeometry(1, 10, 4)
    .scale(0.08, 0.01, 0.09)
    .translate(0, 0.08, 0.13);
  const cap = new Group().add(new Mesh(crown, cloth), new Mesh(visor, cloth));
  cap.position.copy(player.rig.skeleton.getPosition('head'));
  cap.quaternion.copy(player.rig.skeleton.getRotation('head'));
  return cap;
}

function recolorPlayer({materials}: Player, shirtColor: string): void {
  const printColors = [
    shirtColor,
    sampleEquipmentColor(),
    sampleEquipmentColor(),
  ];
  materials.shirt.color.setScalar(1);
  materials.shirt.map = paintTexture(
    SHIRT_TEXTURE_SIZE_PX,
    SHIRT_TEXTURE_SIZE_PX,
    context =>
      paintPrint(
        context,
        printColors,
        sampleItem([0, 15, 15, 80]),
        sampleItem([8, 16, 30]),
      ),
  );
  materials.shorts.color.set(
    sampleBoolean(0.35) ? sampleDarkColor() : sampleEquipmentColor(),
  );
  const green = sampleUniform(0.72, 1.05);
  materials.skin.color
    .setRGB(1, green, green * sampleUniform(0.75, 1.15))
    .multiplyScalar(sampleUniform(0.45, 1.3));
}

/** Recolours a posed player, and returns accessories in the player's coordinates. */
export function dressPlayer(player: Player): Group {
  const shirtColor = sampleEquipmentColor();
  recolorPlayer(player, shirtColor);
  const joints = player.rig.getJoints();
  const accessories = new Group();
  const hasSleeves = sampleBoolean(SLEEVE_PROBABILITY);
  for (const side of SIDES) {
    const [elbow, wrist] = [joints[`${side}Elbow`], joints[`${side}Wrist`]];
    if (hasSleeves) {
      accessories.add(
        ...createSleeve(
          joints[`${side}Shoulder`],
          elbow,
          wrist,
          createCloth(shirtColor),
        ),
      );
    } else if (sampleBoolean(WRISTBAND_PROBABILITY)) {
      accessories.add(createWristband(elbow, wrist));
    }
  }
  if (sampleBoolean(SKIRT_PROBABILITY)) {
    accessories.add(
      createSkirt(joints, createCloth(player.materials.shorts.color)),
    );
  }
  if (sampleBoolean(CAP_PROBABILITY)) {
    accessories.add(createCap(player));
  }
  return accessories;
}
