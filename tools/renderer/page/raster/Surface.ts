import {
  Vector2,
  Vector3,
  Vector4,
  type Matrix4,
  type Mesh,
  type MeshPhongMaterial,
} from 'three';
import {PROJECTED_STRIDE, type VisibilityBuffer} from './VisibilityBuffer';

/** A point on a surface, in world coordinates. Reused from sample to sample. */
export class Fragment {
  readonly position = new Vector3();
  readonly normal = new Vector3();
  /** The direction in which u increases. */
  readonly tangent = new Vector3();
  readonly uv = new Vector2();
  /** The area of texture space that one sample covers. */
  uvArea = 0;
}

const vector = new Vector3();
const homogeneous = new Vector4();
const weights = new Vector3();

/** The triangles of a mesh that share one material. */
export class Surface {
  private readonly positions: Float32Array;
  private readonly normals: Float32Array;
  private readonly projected: Float32Array;
  private readonly uvs: Float32Array;

  private constructor(
    readonly mesh: Mesh,
    readonly material: MeshPhongMaterial,
    private readonly indices: Int32Array,
  ) {
    const {position, uv} = mesh.geometry.attributes;
    this.positions = new Float32Array(position.count * 3);
    this.normals = new Float32Array(position.count * 3);
    this.projected = new Float32Array(position.count * PROJECTED_STRIDE);
    this.uvs = new Float32Array(uv.array);
  }

  static splitMesh(mesh: Mesh): Surface[] {
    const {index, attributes, groups} = mesh.geometry;
    const material = mesh.material as MeshPhongMaterial | MeshPhongMaterial[];
    const indices = Int32Array.from(
      index?.array ?? Array(attributes.position.count).keys(),
    );
    return Array.isArray(material)
      ? groups.map(
          ({start, count, materialIndex = 0}) =>
            new Surface(
              mesh,
              material[materialIndex],
              indices.slice(start, start + count),
            ),
        )
      : [new Surface(mesh, material, indices)];
  }

  updateWorldVertices(): void {
    const {matrixWorld, geometry} = this.mesh;
    const {position, normal} = geometry.attributes;
    for (let start = 0; start < this.positions.length; start += 3) {
      vector
        .fromArray(position.array, start)
        .applyMatrix4(matrixWorld)
        .toArray(this.positions, start);
      vector
        .fromArray(normal.array, start)
        .transformDirection(matrixWorld)
        .toArray(this.normals, start);
    }
  }

  drawTriangles(
    buffer: VisibilityBuffer,
    projection: Matrix4,
    firstId: number,
  ): void {
    const {positions, projected} = this;
    for (let index = 0; index < positions.length / 3; index++) {
      const {x, y, z, w} = homogeneous
        .set(
          positions[index * 3],
          positions[index * 3 + 1],
          positions[index * 3 + 2],
          1,
        )
        .applyMatrix4(projection);
      homogeneous
        .set(x / w, y / w, z / w, 1 / w)
        .toArray(projected, index * PROJECTED_STRIDE);
    }
    buffer.drawTriangles(projected, this.indices, firstId);
  }

  /** Interpolates a triangle at a sample of the buffer that it was last drawn to. */
  interpolateFragment(
    triangleIndex: number,
    x: number,
    y: number,
    fragment: Fragment,
  ): void {
    const {indices, positions, normals, uvs} = this;
    const start = triangleIndex * 3;
    const screenArea = this.computeWeights(start, x, y);
    let uvArea = 0;
    fragment.position.set(0, 0, 0);
    fragment.normal.set(0, 0, 0);
    fragment.tangent.set(0, 0, 0);
    fragment.uv.set(0, 0);
    for (let corner = 0; corner < 3; corner++) {
      const index = indices[start + corner];
      const weight = weights.getComponent(corner);
      const oppositeDeltaV =
        uvs[indices[start + ((corner + 1) % 3)] * 2 + 1] -
        uvs[indices[start + ((corner + 2) % 3)] * 2 + 1];
      fragment.normal.addScaledVector(
        vector.fromArray(normals, index * 3),
        weight,
      );
      fragment.position.addScaledVector(
        vector.fromArray(positions, index * 3),
        weight,
      );
      fragment.tangent.addScaledVector(vector, oppositeDeltaV);
      fragment.uv.x += weight * uvs[index * 2];
      fragment.uv.y += weight * uvs[index * 2 + 1];
      uvArea += uvs[index * 2] * oppositeDeltaV;
    }
    fragment.normal.normalize();
    fragment.tangent.setLength(Math.sign(uvArea));
    fragment.uvArea = Math.abs(uvArea / screenArea);
  }

  /** Sets perspective-correct barycentric `weights`; returns twice the signed area. */
  private computeWeights(start: number, x: number, y: number): number {
    const {indices, projected} = this;
    let totalArea = 0;
    for (let corner = 0; corner < 3; corner++) {
      const next = indices[start + ((corner + 1) % 3)] * PROJECTED_STRIDE;
      const last = indices[start + ((corner + 2) % 3)] * PROJECTED_STRIDE;
      const area =
        (projected[next] - x) * (projected[last + 1] - y) -
        (projected[last] - x) * (projected[next + 1] - y);
      weights.setComponent(
        corner,
        area * projected[indices[start + corner] * PROJECTED_STRIDE + 3],
      );
      totalArea += area;
    }
    weights.divideScalar(weights.x + weights.y + weights.z);
    return totalArea;
  }
}
