import {
  DoubleSide,
  Group,
  MeshPhongMaterial,
  NoColorSpace,
  Vector3,
  type Texture,
} from 'three';
import {
  BODY_VARIANTS,
  type BodyId,
  type BodyVariant,
} from '../body/bodyVariants';
import type {BodyShape} from '../body/types';
import {READY_POSE, type Pose} from '../rig/pose';
import {Rig} from '../rig/Rig';
import {DeformableMesh} from './DeformableMesh';
import {
  fetchJson,
  INFLUENCE_COUNT,
  loadBaseMesh,
  loadProxyMesh,
  type MeshData,
} from './meshData';
import {fitOutfit, SHOE_TEXTURE_HEIGHT_METERS} from './outfit';
import {loadTexture, paintTexture} from './textures';

const PART_NAMES = ['shirt', 'shorts', 'shoes', 'skin'] as const;

/** Sock, collar, upper, midsole and outsole: the top edge in millimetres. */
const SHOE_STRIPES: [number, string][] = [
  [256, '#e8e8ea'],
  [110, '#2c3446'],
  [92, '#ececee'],
  [26, '#9aa6b8'],
  [8, '#30333a'],
];

type PlayerMaterials = Record<(typeof PART_NAMES)[number], MeshPhongMaterial>;

export interface Player {
  /** Add this to a scene. `rig` works in its local coordinates. */
  group: Group;
  /** Add the racket to this: origin in the palm, +y to the tip, +z the face. */
  racketMount: Group;
  materials: PlayerMaterials;
  rig: Rig;
  /** Like `Rig.setPose`, and also moves the meshes and the racket. */
  setPose(pose: Pose): void;
}

function paintShoeTexture(): Texture {
  const height = SHOE_TEXTURE_HEIGHT_METERS * 1000;
  return paintTexture(1, height, context => {
    for (const [topMillimeters, color] of SHOE_STRIPES) {
      context.fillStyle = color;
      context.fillRect(0, height - topMillimeters, 1, topMillimeters);
    }
  });
}

async function loadMaterials(
  {suitId, skinTexturePath}: BodyVariant,
  suitDirectory: string,
): Promise<PlayerMaterials> {
  const [normalMap, occlusionMap, skinMap] = await Promise.all([
    loadTexture(`${suitDirectory}textures/${suitId}_normal.png`, NoColorSpace),
    loadTexture(`${suitDirectory}textures/${suitId}_ao.png`, NoColorSpace),
    loadTexture(skinTexturePath),
  ]);
  const cloth = {
    normalMap,
    side: DoubleSide,
    shininess: 6,
    specular: '#222222',
  };
  return {
    shirt: new MeshPhongMaterial({
      ...cloth,
      color: '#7d8aa3',
      map: occlusionMap,
    }),
    shorts: new MeshPhongMaterial({...cloth, color: '#2b2e37'}),
    shoes: new MeshPhongMaterial({map: paintShoeTexture(), side: DoubleSide}),
    skin: new MeshPhongMaterial({
      map: skinMap,
      color: '#cdb8a8',
      shininess: 22,
      specular: '#333333',
    }),
  };
}

/** The packaged eye weights are incomplete, and nothing on the head moves. */
function bindToHead(data: MeshData, {bones}: BodyShape): MeshData {
  const {skinIndex} = bones.find(bone => bone.name === 'head')!;
  const length = data.vertices.length * INFLUENCE_COUNT;
  return {
    ...data,
    skinIndices: Array.from({length}, () => skinIndex),
    skinWeights: Array.from({length}, (_, index) =>
      index % INFLUENCE_COUNT === 0 ? 1 : 0,
    ),
  };
}

async function loadHeadParts(
  base: MeshData,
  shape: BodyShape,
  hairId: string,
): Promise<DeformableMesh[]> {
  const hair = await loadProxyMesh('hair', hairId, base);
  const eyebrows = await loadProxyMesh('eyebrows', 'eyebrow001', base);
  const eyes = await loadProxyMesh('eyes', 'Low-Poly', base);
  eyes.diffuseTexturePath = `${eyes.directory}textures/brown_eye.png`;
  return Promise.all(
    [eyes, eyebrows, hair].map(async data => {
      const map = await loadTexture(data.diffuseTexturePath);
      return new DeformableMesh(
        bindToHead(data, shape),
        new MeshPhongMaterial({
          map,
          transparent: true,
          alphaTest: 0.15,
          side: DoubleSide,
          forceSinglePass: true,
        }),
      );
    }),
  );
}

/** Loads a dressed, right-handed player in the ready stance, without a racket. */
export async function loadPlayer(bodyId: BodyId): Promise<Player> {
  const variant = BODY_VARIANTS[bodyId];
  const shape = await fetchJson<BodyShape>(`/body-shapes/${bodyId}`);
  const rig = new Rig(shape.bones);
  const base = await loadBaseMesh(
    shape.vertices.map(vertex => new Vector3(...vertex)),
  );
  const suit = await loadProxyMesh('clothes', variant.suitId, base);
  const shoes = await loadProxyMesh('clothes', 'shoes05', base);
  const outfit = fitOutfit({base, suit, shoes}, rig.skeleton, variant);
  const materials = await loadMaterials(variant, suit.directory);
  const parts = [
    ...PART_NAMES.map(
      name => new DeformableMesh(outfit[name], materials[name]),
    ),
    ...(await loadHeadParts(base, shape, variant.hairId)),
  ];
  const racketMount = new Group();
  const group = new Group().add(racketMount, ...parts.map(part => part.mesh));

  function setPose(pose: Pose): void {
    rig.setPose(pose);
    const skinMatrices = rig.skeleton.computeSkinMatrices();
    parts.forEach(part => part.applySkinMatrices(skinMatrices));
    rig.grip.getWorldPosition(racketMount.position);
    rig.grip.getWorldQuaternion(racketMount.quaternion);
  }

  setPose(READY_POSE);
  return {group, racketMount, materials, rig, setPose};
}
