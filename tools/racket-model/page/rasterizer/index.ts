import type {Mesh, MeshPhongMaterial, Object3D} from 'three';
import {Layer} from './Layer';
import {createSurface} from './surfaces';
import {shadeVertices, VERTEX_STRIDE, type View} from './vertices';

export type {Layer, View};

function drawMesh(
  layer: Layer,
  {geometry, material}: Mesh,
  vertices: Float32Array,
): void {
  const indices =
    geometry.index?.array ??
    new Uint16Array(geometry.attributes.position.count).map(
      (_, index) => index,
    );
  const materials = [material].flat() as MeshPhongMaterial[];
  const groups =
    materials.length > 1
      ? geometry.groups
      : [{start: 0, count: indices.length}];
  for (const {start, count, materialIndex = 0} of groups) {
    const surface = createSurface(materials[materialIndex]);
    for (let index = start; index < start + count; index += 3) {
      layer.drawTriangle(
        vertices,
        indices[index] * VERTEX_STRIDE,
        indices[index + 1] * VERTEX_STRIDE,
        indices[index + 2] * VERTEX_STRIDE,
        surface,
      );
    }
  }
}

/**
 * Draws meshes with Phong materials, except where `occluder` is nearer.
 * Most of a sprite's triangles are smaller than a pixel, and software WebGL
 * spends several times longer on setting those up than this takes in all.
 */
export function rasterizeObjects(
  objects: Object3D[],
  view: View,
  occluder?: Layer,
): Layer {
  objects.forEach(object => object.updateMatrixWorld());
  const meshes = objects.flatMap(
    object => object.getObjectsByProperty('isMesh', true) as Mesh[],
  );
  const vertexArrays = meshes.map(mesh => shadeVertices(mesh, view));
  const layer = new Layer(vertexArrays, occluder);
  meshes.forEach((mesh, index) => drawMesh(layer, mesh, vertexArrays[index]));
  return layer;
}
