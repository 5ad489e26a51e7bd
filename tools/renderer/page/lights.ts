import {
  CircleGeometry,
  DirectionalLight,
  Group,
  HemisphereLight,
  Mesh,
  ShadowMaterial,
  type Vector3Tuple,
} from 'three';

export const FLOOR_SHADOW_NAME = 'floorShadow';

const SHADOW_RADIUS_METERS = 2.1;

function createDirectionalLight(
  color: string,
  intensity: number,
  position: Vector3Tuple,
): DirectionalLight {
  const light = new DirectionalLight(color, intensity);
  light.position.set(...position);
  return light;
}

function createKeyLight(): DirectionalLight {
  const light = createDirectionalLight('#fff6ea', 3, [-3, 9, 5.5]);
  light.castShadow = true;
  light.shadow.mapSize.set(768, 768);
  Object.assign(light.shadow, {
    bias: -0.001,
    normalBias: 0.025,
    radius: 2,
    intensity: 0.75,
  });
  Object.assign(light.shadow.camera, {
    left: -SHADOW_RADIUS_METERS,
    right: SHADOW_RADIUS_METERS,
    bottom: -SHADOW_RADIUS_METERS,
    top: SHADOW_RADIUS_METERS,
    near: 5,
    far: 16,
  });
  return light;
}

/** The player's lights and floor shadow, arranged for a camera on the +z axis. */
export function createLights(): Group {
  const floorShadow = new Mesh(
    new CircleGeometry(SHADOW_RADIUS_METERS, 12)
      .rotateX(-Math.PI / 2)
      .translate(0.2, 0, -0.7),
    new ShadowMaterial({color: '#030c28', opacity: 0.6}),
  );
  floorShadow.name = FLOOR_SHADOW_NAME;
  floorShadow.receiveShadow = true;
  return new Group().add(
    floorShadow,
    createKeyLight(),
    createDirectionalLight('#ffffff', 0.9, [3, 1, 4]),
    createDirectionalLight('#cfe2ff', 3, [3.2, 3, -4]),
    createDirectionalLight('#cfe2ff', 2, [-4, 3, -3]),
    new HemisphereLight('#d4e2ff', '#6f86b0', 1.2),
  );
}
