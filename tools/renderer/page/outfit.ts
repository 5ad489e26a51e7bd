import type {Vector3} from 'three';
import type {BodyVariant} from '../body/bodyVariants';
import {SKIN_VERTEX_COUNT} from '../body/types';
import type {Skeleton} from '../rig/Skeleton';
import {
  INFLUENCE_COUNT,
  type Face,
  type MeshData,
  type ProxyMeshData,
} from './meshData';

const HEM_ABOVE_KNEE_METERS = 0.125;
const HEM_SNAP_METERS = 0.012;
const HEM_FLARE_METERS = 0.028;
/** Skin continues this far up inside the shorts. */
const HEM_OVERLAP_METERS = 0.09;
const SLEEVE_LENGTH_METERS = 0.105;
const COLLAR_HALF_WIDTH_METERS = 0.11;
const ARMPIT_DEPTH_METERS = 0.2;
const WEIGHT_TRANSFER_RADIUS_METERS = 0.063;

/** The height that the shoe texture's v axis spans. */
export const SHOE_TEXTURE_HEIGHT_METERS = 0.256;

function listVertexIndices(faces: Face[]): Set<number> {
  return new Set(faces.flatMap(face => face.vertexIndices));
}

/** A suit is one file; its trousers are the parts that reach below the knee. */
function findTrouserVertices(
  {vertices, faces}: MeshData,
  kneeY: number,
): Set<number> {
  const indices = new Set(
    [...vertices.keys()].filter(index => vertices[index].y < kneeY),
  );
  for (let previousSize = 0; previousSize < indices.size;) {
    previousSize = indices.size;
    for (const {vertexIndices} of faces) {
      if (vertexIndices.some(index => indices.has(index))) {
        vertexIndices.forEach(index => indices.add(index));
      }
    }
  }
  return indices;
}

function cutShorts(
  trousers: MeshData,
  skeleton: Skeleton,
  hemY: number,
): MeshData {
  const faces = trousers.faces.filter(face =>
    face.vertexIndices.some(
      index => trousers.vertices[index].y > hemY + HEM_SNAP_METERS,
    ),
  );
  const vertices = trousers.vertices.map(source => {
    const vertex = source
      .clone()
      .setY(source.y < hemY + HEM_SNAP_METERS ? hemY : source.y);
    const side = vertex.x < 0 ? 'R' : 'L';
    const hip = skeleton.getRestPosition(`upperleg01.${side}`);
    const knee = skeleton.getRestPosition(`lowerleg01.${side}`);
    const thighFraction = (hip.y - vertex.y) / (hip.y - knee.y);
    const outward = vertex
      .clone()
      .sub(hip.lerp(knee, thighFraction))
      .normalize();
    return vertex.addScaledVector(
      outward,
      Math.max(0, thighFraction - 0.2) * HEM_FLARE_METERS,
    );
  });
  return {...trousers, vertices, faces};
}

/** Returns the strongest [skinIndex, weight] pairs of the skin near a vertex. */
function sampleInfluences(skin: MeshData, vertex: Vector3): [number, number][] {
  const weights = new Map<number, number>();
  for (let vertexIndex = 0; vertexIndex < SKIN_VERTEX_COUNT; vertexIndex++) {
    const squaredDistance =
      skin.vertices[vertexIndex].distanceToSquared(vertex);
    if (squaredDistance > WEIGHT_TRANSFER_RADIUS_METERS ** 2) {
      continue;
    }
    const start = vertexIndex * INFLUENCE_COUNT;
    for (let index = start; index < start + INFLUENCE_COUNT; index++) {
      const skinIndex = skin.skinIndices[index];
      const weight = skin.skinWeights[index] / (squaredDistance + 0.0002) ** 3;
      weights.set(skinIndex, (weights.get(skinIndex) ?? 0) + weight);
    }
  }
  return [...weights]
    .sort((first, second) => second[1] - first[1])
    .slice(0, INFLUENCE_COUNT);
}

/** The packaged sleeve weights differ from the skin's, which then shows through. */
function transferSleeveWeights(
  shirt: MeshData,
  skin: MeshData,
  chestY: number,
): void {
  for (const vertexIndex of listVertexIndices(shirt.faces)) {
    const vertex = shirt.vertices[vertexIndex];
    const influences = vertex.y > chestY ? sampleInfluences(skin, vertex) : [];
    for (
      let index = 0;
      index < INFLUENCE_COUNT && influences.length > 0;
      index++
    ) {
      const [skinIndex, weight] = influences[index] ?? [0, 0];
      shirt.skinIndices[vertexIndex * INFLUENCE_COUNT + index] = skinIndex;
      shirt.skinWeights[vertexIndex * INFLUENCE_COUNT + index] = weight;
    }
  }
}

function isUnderSleeve(vertex: Vector3, skeleton: Skeleton): boolean {
  const upperArm = skeleton
    .getRestOffset('upperarm01.L', 'lowerarm01.L')
    .normalize();
  const offset = vertex
    .clone()
    .setX(Math.abs(vertex.x))
    .sub(skeleton.getRestPosition('upperarm01.L'));
  return (
    Math.abs(vertex.x) > COLLAR_HALF_WIDTH_METERS &&
    offset.y > -ARMPIT_DEPTH_METERS &&
    offset.dot(upperArm) < SLEEVE_LENGTH_METERS
  );
}

/** The packaged shoe textures show a brand, so shoes are striped by height. */
function mapShoesByHeight(shoes: MeshData): MeshData {
  return {
    ...shoes,
    uvs: shoes.vertices.flatMap(({y}) => [0.5, y / SHOE_TEXTURE_HEIGHT_METERS]),
    faces: shoes.faces.map(face => ({...face, uvIndices: face.vertexIndices})),
  };
}

/** Splits the suit into shirt and shorts, and removes the skin that they cover. */
export function fitOutfit(
  {
    base,
    suit,
    shoes,
  }: {base: MeshData; suit: ProxyMeshData; shoes: ProxyMeshData},
  skeleton: Skeleton,
  {hasLongTrousers}: BodyVariant,
): Record<'skin' | 'shirt' | 'shorts' | 'shoes', MeshData> {
  const kneeY = skeleton.getRestPosition('lowerleg01.R').y;
  const hemY = hasLongTrousers ? 0 : kneeY + HEM_ABOVE_KNEE_METERS;
  const trouserVertices = findTrouserVertices(suit, kneeY);
  const isTrouserFace = (face: Face): boolean =>
    trouserVertices.has(face.vertexIndices[0]);
  const trousers = {...suit, faces: suit.faces.filter(isTrouserFace)};
  const shirt = {
    ...suit,
    faces: suit.faces.filter(face => !isTrouserFace(face)),
  };
  transferSleeveWeights(shirt, base, skeleton.getRestPosition('spine02').y);
  const isCovered = base.vertices.map(
    (vertex, index) =>
      (suit.coveredVertices[index] && vertex.y > hemY + HEM_OVERLAP_METERS) ||
      shoes.coveredVertices[index] ||
      isUnderSleeve(vertex, skeleton),
  );
  const skinFaces = base.faces.filter(
    face =>
      face.materialIndex === 0 &&
      !face.vertexIndices.every(index => isCovered[index]),
  );
  return {
    skin: {...base, faces: skinFaces},
    shirt,
    shorts: hasLongTrousers ? trousers : cutShorts(trousers, skeleton, hemY),
    shoes: mapShoesByHeight(shoes),
  };
}
