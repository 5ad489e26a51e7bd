import {Matrix3, Vector3, type Color, type Matrix4, type Mesh} from 'three';

const SHININESS = 16;

export interface View {
  /** From world metres to pixels, with y down and z growing with distance. */
  projection: Matrix4;
  cameraPosition: Vector3;
  /** Unit vectors from the subject towards the key light, and halfway from there to the camera. */
  lightDirection: Vector3;
  halfwayDirection: Vector3;
  keyIntensity: number;
  skyIntensity: number;
  /** The light from below, as a fraction of the sky's. */
  groundColor: Color;
}

/** The values of one shaded vertex. The diffuse light is encoded with a gamma of 2. */
export enum Attribute {
  X,
  Y,
  Depth,
  U,
  V,
  RedLight,
  GreenLight,
  BlueLight,
  Highlight,
}

export const VERTEX_STRIDE = Attribute.Highlight + 1;

/** Projects and lights a mesh whose world matrix is up to date. */
export function shadeVertices(
  {geometry, matrixWorld}: Mesh,
  view: View,
): Float32Array {
  const {position, normal, uv} = geometry.attributes;
  const {keyIntensity, skyIntensity, groundColor} = view;
  const projection = view.projection.clone().multiply(matrixWorld);
  const normalMatrix = new Matrix3().getNormalMatrix(matrixWorld);
  const [point, direction] = [new Vector3(), new Vector3()];
  const values = new Float32Array(position.count * VERTEX_STRIDE);
  for (let index = 0; index < position.count; index++) {
    const offset = index * VERTEX_STRIDE;
    point
      .fromBufferAttribute(position, index)
      .applyMatrix4(projection)
      .toArray(values, offset + Attribute.X);
    direction
      .fromBufferAttribute(normal, index)
      .applyNormalMatrix(normalMatrix);
    const ground = (skyIntensity * (1 - direction.y)) / 2;
    const key = keyIntensity * Math.max(direction.dot(view.lightDirection), 0);
    const white = key + skyIntensity - ground;
    const alignment = direction.dot(view.halfwayDirection);
    values[offset + Attribute.U] = uv.getX(index);
    values[offset + Attribute.V] = uv.getY(index);
    values[offset + Attribute.RedLight] = Math.sqrt(
      white + ground * groundColor.r,
    );
    values[offset + Attribute.GreenLight] = Math.sqrt(
      white + ground * groundColor.g,
    );
    values[offset + Attribute.BlueLight] = Math.sqrt(
      white + ground * groundColor.b,
    );
    values[offset + Attribute.Highlight] =
      keyIntensity * Math.exp(SHININESS * (alignment - 1));
  }
  return values;
}
