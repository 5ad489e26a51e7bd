import {sampleUniform, sampleWeighted} from './random';

type Range = [min: number, max: number];

const ANY_HUE: Range = [0, 360];

/** Returns a CSS colour. Hue is in degrees, the other two in percent. */
export function sampleHsl(
  hue: Range,
  saturation: Range,
  lightness: Range,
): string {
  const values = [hue, saturation, lightness].map(range =>
    Math.round(sampleUniform(...range)),
  );
  return `hsl(${values[0]}, ${values[1]}%, ${values[2]}%)`;
}

export function sampleDarkColor(): string {
  return sampleHsl(ANY_HUE, [0, 25], [3, 22]);
}

export function sampleLightColor(): string {
  return sampleHsl(ANY_HUE, [0, 20], [72, 98]);
}

function sampleVividColor(): string {
  return sampleHsl(ANY_HUE, [45, 100], [22, 62]);
}

function sampleMutedColor(): string {
  return sampleHsl(ANY_HUE, [0, 25], [18, 70]);
}

/** Brick, wood and clay, which resemble skin. */
function sampleEarthColor(): string {
  return sampleHsl([10, 50], [15, 50], [25, 75]);
}

/** Rackets and clothes. */
export function sampleEquipmentColor(): string {
  return sampleWeighted([
    [38, sampleDarkColor],
    [24, sampleLightColor],
    [28, sampleVividColor],
    [10, sampleMutedColor],
  ])();
}

export function sampleSceneryColor(): string {
  return sampleWeighted([
    [26, sampleDarkColor],
    [20, sampleLightColor],
    [9, sampleVividColor],
    [33, sampleMutedColor],
    [12, sampleEarthColor],
  ])();
}
