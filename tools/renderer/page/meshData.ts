import {Vector3} from 'three';
import {
  METERS_PER_MESH_UNIT,
  type MeshFile,
  type ProxyMeshFile,
} from '../body/types';
import {MAKEHUMAN_URL} from './textures';

/** Bits of a face's type in the three.js JSON format 3. */
const QUAD_BIT = 0;
const MATERIAL_BIT = 1;
const UV_BIT = 3;

export const INFLUENCE_COUNT = 4;

export interface Face {
  vertexIndices: number[];
  materialIndex: number;
  uvIndices: number[];
}

/** A mesh in the rest pose, in metres. */
export interface MeshData {
  vertices: Vector3[];
  faces: Face[];
  uvs: number[];
  skinIndices: number[];
  skinWeights: number[];
}

export interface ProxyMeshData extends MeshData {
  directory: string;
  diffuseTexturePath: string;
  /** Truthy at the index of each base vertex that this mesh covers. */
  coveredVertices: (boolean | number)[];
}

export async function fetchJson<T>(url: string): Promise<T> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.json();
}

function hasBit(value: number, bitIndex: number): boolean {
  return Math.floor(value / 2 ** bitIndex) % 2 === 1;
}

function parseFaces(values: number[]): Face[] {
  const faces: Face[] = [];
  let offset = 0;
  const readValues = (count: number): number[] =>
    values.slice(offset, (offset += count));
  while (offset < values.length) {
    const [type] = readValues(1);
    const cornerCount = hasBit(type, QUAD_BIT) ? 4 : 3;
    faces.push({
      vertexIndices: readValues(cornerCount),
      materialIndex: hasBit(type, MATERIAL_BIT) ? readValues(1)[0] : 0,
      uvIndices: hasBit(type, UV_BIT) ? readValues(cornerCount) : [],
    });
  }
  return faces;
}

function parseMesh(file: MeshFile, vertices: Vector3[]): MeshData {
  const {skinIndices, skinWeights} = file;
  return {
    vertices,
    faces: parseFaces(file.faces),
    uvs: file.uvs[0],
    skinIndices,
    skinWeights,
  };
}

export async function loadBaseMesh(vertices: Vector3[]): Promise<MeshData> {
  return parseMesh(
    await fetchJson(`${MAKEHUMAN_URL}models/human_full_size.json`),
    vertices,
  );
}

/** Loads clothes, hair or eyes, fitted to the morphed base mesh. */
export async function loadProxyMesh(
  category: string,
  id: string,
  baseMesh: MeshData,
): Promise<ProxyMeshData> {
  const directory = `proxies/${category}/${id}/`;
  const file = await fetchJson<ProxyMeshFile>(
    `${MAKEHUMAN_URL}${directory}${id}.json`,
  );
  const vertices = file.ref_vIdxs.map((baseIndices, vertexIndex) =>
    baseIndices.reduce(
      (sum, baseIndex, index) =>
        sum.addScaledVector(
          baseMesh.vertices[baseIndex],
          file.weights[vertexIndex][index],
        ),
      new Vector3(...file.offsets[vertexIndex]).multiplyScalar(
        METERS_PER_MESH_UNIT,
      ),
    ),
  );
  return {
    ...parseMesh(file, vertices),
    directory,
    diffuseTexturePath: directory + file.materials[0].mapDiffuse,
    coveredVertices: file.metadata.deleteVerts,
  };
}
