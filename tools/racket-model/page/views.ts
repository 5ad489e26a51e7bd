import {Color, Matrix4, PerspectiveCamera, type Vector3} from 'three';
import {createDirection} from '../../renderer/rig/rotations';
import {sampleHsl} from './colors';
import {sampleLogUniform, sampleOffset, sampleUniform} from './random';
import type {View} from './rasterizer';

/** At the target. The model's input has about 80. */
export const PIXELS_PER_METER = 100;

function sampleCameraPosition(
  target: Vector3,
  bearingDegrees: number,
): Vector3 {
  return createDirection(bearingDegrees, 0)
    .multiplyScalar(sampleLogUniform(2.5, 10))
    .add(target)
    .setY(sampleUniform(0.6, 2.2));
}

/** Returns the projection that puts `target` at pixel (0, 0). */
function createProjection(cameraPosition: Vector3, target: Vector3): Matrix4 {
  // With a 90 degree field of view, projected coordinates are tangents.
  const camera = new PerspectiveCamera(90, 1, 1, 20);
  camera.position.copy(cameraPosition);
  camera.lookAt(target);
  camera.updateMatrixWorld();
  const focalLengthPx = PIXELS_PER_METER * cameraPosition.distanceTo(target);
  return new Matrix4()
    .makeScale(focalLengthPx, -focalLengthPx, 1)
    .multiply(camera.projectionMatrix)
    .multiply(camera.matrixWorldInverse);
}

export function createRandomView(
  target: Vector3,
  bearingDegrees: number,
): View {
  const cameraPosition = sampleCameraPosition(target, bearingDegrees);
  const lightDirection = createDirection(
    bearingDegrees + sampleOffset(180),
    sampleUniform(10, 85),
  );
  return {
    projection: createProjection(cameraPosition, target),
    cameraPosition,
    lightDirection,
    halfwayDirection: cameraPosition
      .clone()
      .sub(target)
      .normalize()
      .add(lightDirection)
      .normalize(),
    keyIntensity: sampleLogUniform(0.3, 1.5),
    skyIntensity: sampleUniform(0.3, 1.05),
    groundColor: new Color(sampleHsl([0, 360], [0, 20], [30, 75])),
  };
}
