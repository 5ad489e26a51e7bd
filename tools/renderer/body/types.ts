import type {Vector3Tuple} from 'three';

/** A mesh in the three.js JSON format 3, with four bone influences a vertex. */
export interface MeshFile {
  faces: number[];
  uvs: number[][];
  skinIndices: number[];
  skinWeights: number[];
  materials: {mapDiffuse: string}[];
}

export interface BaseMeshFile extends MeshFile {
  /** Decimetres. */
  vertices: number[];
  bones: {name: string; parent: number}[];
  metadata: {joint_pos_idxs: Record<string, number[]>};
}

/** Clothes, hair or eyes: each vertex is a weighted sum of base vertices. */
export interface ProxyMeshFile extends MeshFile {
  ref_vIdxs: number[][];
  weights: number[][];
  /** Decimetres. */
  offsets: Vector3Tuple[];
  metadata: {deleteVerts: (boolean | number)[]};
}

export interface RestBone {
  name: string;
  parentName: string | null;
  /** The index by which `MeshFile.skinIndices` refers to this bone. */
  skinIndex: number;
  position: Vector3Tuple;
}

/** A body in its rest pose. Metres; y is up from the floor, z is forward. */
export interface BodyShape {
  vertices: Vector3Tuple[];
  /** Parents come before their children. */
  bones: RestBone[];
}

export const METERS_PER_MESH_UNIT = 0.1;

/** The base mesh's remaining vertices are invisible fitting geometry. */
export const SKIN_VERTEX_COUNT = 13380;
