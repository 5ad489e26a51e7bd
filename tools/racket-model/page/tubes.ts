import {
  CylinderGeometry,
  Mesh,
  Object3D,
  type Material,
  type Vector3,
} from 'three';

export function createTube(
  start: Vector3,
  end: Vector3,
  [startRadius, endRadius]: [number, number],
  material: Material,
): Mesh {
  const axis = end.clone().sub(start);
  const tube = new Mesh(
    new CylinderGeometry(endRadius, startRadius, axis.length(), 10),
    material,
  );
  tube.position.lerpVectors(start, end, 0.5);
  tube.quaternion.setFromUnitVectors(Object3D.DEFAULT_UP, axis.normalize());
  return tube;
}
