import {
  Color,
  MathUtils,
  ShadowMaterial,
  Vector3,
  Vector4,
  type MeshPhongMaterial,
  type Vector3Tuple,
} from 'three';
import {ShadowMap} from './ShadowMap';
import type {Fragment} from './Surface';
import {TextureSampler} from './TextureSampler';

export const KEY_LIGHT_DIRECTION: Vector3Tuple = [-3, 8, 6];

/** Key, fill and two rim lights, for a camera on the +z axis. The first casts shadows. */
const LIGHTS: {color: string; intensity: number; direction: Vector3Tuple}[] = [
  {color: '#fff6ea', intensity: 0.95, direction: KEY_LIGHT_DIRECTION},
  {color: '#ffffff', intensity: 0.3, direction: [3, 0.5, 4]},
  {color: '#cfe2ff', intensity: 1, direction: [3.2, 3, -4]},
  {color: '#cfe2ff', intensity: 0.7, direction: [-4, 3, -3]},
];
const SKY_LIGHT = new Vector3(0.27, 0.3, 0.38);
const FLOOR_LIGHT = new Vector3(0.11, 0.15, 0.26);
const SHADOW_STRENGTH = 0.7;
const SPECULAR_STRENGTH = 0.004;
const TONE_STEPS_PER_UNIT = 1024;

/** Linear light to sRGB, through Stephen Hill's fit of the ACES tone curve. */
const TONE_CURVE = Float32Array.from(
  {length: 4 * TONE_STEPS_PER_UNIT},
  (_, index) => {
    const light = index / TONE_STEPS_PER_UNIT / 0.6;
    const mapped =
      (light * (light + 0.0246)) / (light * (0.9837 * light + 0.433) + 0.2381);
    return new Color(mapped, 0, 0).convertLinearToSRGB().r;
  },
);

const irradiance = new Vector3();
const bitangent = new Vector3();
const texel = new Vector4();

interface Light {
  color: Vector3;
  direction: Vector3;
  /** Bisects the directions to the light and to the camera. */
  halfway: Vector3;
}

function mapTone(light: number): number {
  return TONE_CURVE[
    Math.min(Math.round(light * TONE_STEPS_PER_UNIT), TONE_CURVE.length - 1)
  ];
}

function applyNormalMap(
  {normal, tangent, uv, uvArea}: Fragment,
  normalMap: TextureSampler,
): void {
  const {x, y} = normalMap.sampleTexel(uv, uvArea, texel);
  bitangent.crossVectors(normal, tangent);
  normal
    .addScaledVector(tangent, 2 * x - 1)
    .addScaledVector(bitangent, 2 * y - 1)
    .normalize();
}

/** Blinn-Phong shading under lights that turn with the camera. */
export class Shader {
  readonly shadowMap: ShadowMap;
  private readonly lights: Light[];

  constructor(cameraPosition: Vector3) {
    const view = cameraPosition.clone().setY(0).normalize();
    this.lights = LIGHTS.map(light => {
      const direction = new Vector3(...light.direction)
        .normalize()
        .applyAxisAngle(new Vector3(0, 1, 0), Math.atan2(view.x, view.z));
      const color = new Vector3()
        .setFromColor(new Color(light.color))
        .multiplyScalar(light.intensity);
      return {
        color,
        direction,
        halfway: direction.clone().add(view).normalize(),
      };
    });
    this.shadowMap = new ShadowMap(this.lights[0].direction);
  }

  /** Writes premultiplied sRGB and alpha, from 0 to 1, to `output`. */
  shadeFragment(
    fragment: Fragment,
    material: MeshPhongMaterial | ShadowMaterial,
    output: Vector4,
  ): void {
    const occlusion = this.shadowMap.sampleOcclusion(fragment);
    if (material instanceof ShadowMaterial) {
      output.set(0, 0, 0, occlusion * material.opacity);
      return;
    }
    const {color, map, normalMap, shininess, transparent} = material;
    if (normalMap) {
      applyNormalMap(fragment, TextureSampler.getInstance(normalMap));
    }
    const specular = this.gatherLight(fragment.normal, occlusion, shininess);
    const {x, y, z, w} = map
      ? TextureSampler.getInstance(map).sampleTexel(
          fragment.uv,
          fragment.uvArea,
          texel,
        )
      : texel.set(1, 1, 1, 1);
    output
      .set(
        mapTone(x * color.r * irradiance.x + specular),
        mapTone(y * color.g * irradiance.y + specular),
        mapTone(z * color.b * irradiance.z + specular),
        1,
      )
      .multiplyScalar(transparent ? w : 1);
  }

  /** Sets `irradiance` and returns the specular light. */
  private gatherLight(
    normal: Vector3,
    occlusion: number,
    shininess: number,
  ): number {
    let specular = 0;
    irradiance.lerpVectors(FLOOR_LIGHT, SKY_LIGHT, (normal.y + 1) / 2);
    for (const light of this.lights) {
      const visibility =
        light === this.lights[0] ? 1 - SHADOW_STRENGTH * occlusion : 1;
      const incidence = Math.max(0, normal.dot(light.direction)) * visibility;
      const alignment = MathUtils.clamp(normal.dot(light.halfway), 0, 1);
      irradiance.addScaledVector(light.color, incidence);
      // Schlick's approximation of alignment ** shininess.
      specular +=
        (incidence * light.color.y * alignment) /
        (shininess * (1 - alignment) + alignment);
    }
    return specular * shininess * SPECULAR_STRENGTH;
  }
}
