import {
  BufferGeometry,
  Float32BufferAttribute,
  Mesh,
  Vector3,
  type Material,
} from 'three';
import {INFLUENCE_COUNT, type MeshData} from './meshData';

function computeVertexNormals({vertices, faces}: MeshData): Vector3[] {
  const normals = vertices.map(() => new Vector3());
  for (const {vertexIndices} of faces) {
    const corners = vertexIndices.map(index => vertices[index]);
    const diagonal = corners[corners.length - 1].clone().sub(corners[1]);
    const faceNormal = corners[2].clone().sub(corners[0]).cross(diagonal);
    vertexIndices.forEach(index => normals[index].add(faceNormal));
  }
  return normals.map(normal => normal.normalize());
}

/** Triangulates the faces, and duplicates each vertex that lies on a UV seam. */
function createGeometry(data: MeshData): {
  geometry: BufferGeometry;
  sourceIndices: number[];
} {
  const indexByCorner = new Map<string, number>();
  const sourceIndices: number[] = [];
  const uvs: number[] = [];
  const triangleIndices = data.faces.flatMap(({vertexIndices, uvIndices}) => {
    const corners = vertexIndices.map((vertexIndex, cornerIndex) => {
      const uvIndex = uvIndices[cornerIndex];
      const key = `${vertexIndex}/${uvIndex}`;
      if (!indexByCorner.has(key)) {
        indexByCorner.set(key, sourceIndices.length);
        sourceIndices.push(vertexIndex);
        uvs.push(data.uvs[uvIndex * 2], data.uvs[uvIndex * 2 + 1]);
      }
      return indexByCorner.get(key)!;
    });
    return corners.length === 3
      ? corners
      : [0, 1, 2, 0, 2, 3].map(index => corners[index]);
  });
  const geometry = new BufferGeometry()
    .setIndex(triangleIndices)
    .setAttribute('uv', new Float32BufferAttribute(uvs, 2))
    .setAttribute(
      'position',
      new Float32BufferAttribute(sourceIndices.length * 3, 3),
    )
    .setAttribute(
      'normal',
      new Float32BufferAttribute(sourceIndices.length * 3, 3),
    );
  return {geometry, sourceIndices};
}

/** Output offset, matrix offset, weight, rest position and rest normal. */
const INFLUENCE_STRIDE = 9;

/** Flattens the non-zero bone influences into one array for the skinning loop. */
function packInfluences(data: MeshData, sourceIndices: number[]): Float32Array {
  const normals = computeVertexNormals(data);
  const values: number[] = [];
  sourceIndices.forEach((sourceIndex, outputIndex) => {
    const start = sourceIndex * INFLUENCE_COUNT;
    const weights = data.skinWeights.slice(start, start + INFLUENCE_COUNT);
    const totalWeight = weights.reduce((sum, weight) => sum + weight);
    weights.forEach((weight, index) => {
      if (weight !== 0) {
        values.push(
          outputIndex * 3,
          data.skinIndices[start + index] * 16,
          weight / totalWeight,
          ...data.vertices[sourceIndex],
          ...normals[sourceIndex],
        );
      }
    });
  });
  return new Float32Array(values);
}

/**
 * A mesh skinned in JavaScript, once a pose. Skinning in a vertex shader would
 * run in every pass, on a software rasteriser.
 */
export class DeformableMesh {
  readonly mesh: Mesh;
  private readonly influences: Float32Array;

  constructor(data: MeshData, material: Material) {
    const {geometry, sourceIndices} = createGeometry(data);
    this.influences = packInfluences(data, sourceIndices);
    this.mesh = new Mesh(geometry, material);
    this.mesh.frustumCulled = false;
    this.mesh.castShadow = !material.transparent;
    this.mesh.receiveShadow = true;
  }

  applySkinMatrices(matrices: Float32Array): void {
    const {influences} = this;
    const {position, normal} = this.mesh.geometry.attributes;
    const positions = position.array.fill(0);
    const normals = normal.array.fill(0);
    for (let start = 0; start < influences.length; start += INFLUENCE_STRIDE) {
      const weight = influences[start + 2];
      for (let axis = 0; axis < 3; axis++) {
        const output = influences[start] + axis;
        const row = influences[start + 1] + axis;
        positions[output] +=
          weight *
          (multiplyRow(matrices, row, influences, start + 3) +
            matrices[row + 12]);
        normals[output] +=
          weight * multiplyRow(matrices, row, influences, start + 6);
      }
    }
    position.needsUpdate = true;
    normal.needsUpdate = true;
  }
}

function multiplyRow(
  matrices: Float32Array,
  row: number,
  vectors: Float32Array,
  start: number,
): number {
  return (
    matrices[row] * vectors[start] +
    matrices[row + 4] * vectors[start + 1] +
    matrices[row + 8] * vectors[start + 2]
  );
}
