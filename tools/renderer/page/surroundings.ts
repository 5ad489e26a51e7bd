import {
  AdditiveBlending,
  BackSide,
  BoxGeometry,
  CylinderGeometry,
  Group,
  MathUtils,
  Mesh,
  MeshBasicMaterial,
  MirroredRepeatWrapping,
  Sprite,
  SpriteMaterial,
  type Texture,
} from 'three';
import {paintTexture} from './textures';

const SKY_COLOR_STOPS: [number, string][] = [
  [0, '#0d1c3d'],
  [0.35, '#1b3466'],
  [0.65, '#30538f'],
  [0.85, '#5277ae'],
  [1, '#8398c0'],
];
const TREE_COUNT = 22;
const LEAVES_PER_TREE = 1500;
const FLOODLIGHT_HEIGHT_METERS = 6;

function paintSky(): Texture {
  return paintTexture(1, 1024, context => {
    const gradient = context.createLinearGradient(0, 0, 0, 1024);
    SKY_COLOR_STOPS.forEach(stop => gradient.addColorStop(...stop));
    context.fillStyle = gradient;
    context.fillRect(0, 0, 1, 1024);
  });
}

function paintFoliage(
  context: CanvasRenderingContext2D,
  x: number,
  y: number,
  radius: number,
): void {
  const lobePhase = MathUtils.seededRandom() * 2 * Math.PI;
  for (let index = 0; index < LEAVES_PER_TREE; index++) {
    const angle = MathUtils.seededRandom() * 2 * Math.PI;
    const distance =
      Math.sqrt(MathUtils.seededRandom()) *
      (1 + 0.13 * Math.sin(5 * angle + lobePhase));
    const lightness =
      13 - 4 * distance * Math.sin(angle) + 4 * MathUtils.seededRandom();
    context.fillStyle = `hsl(178 38% ${lightness}%)`;
    context.beginPath();
    context.arc(
      x + radius * distance * Math.cos(angle),
      y + 1.2 * radius * distance * Math.sin(angle),
      radius / 17,
      0,
      2 * Math.PI,
    );
    context.fill();
  }
}

function paintTreeLine(): Texture {
  const texture = paintTexture(2048, 512, context => {
    context.fillStyle = '#122a2c';
    context.fillRect(0, 270, 2048, 242);
    for (const rowY of [190, 330, 450]) {
      for (let index = 0; index <= TREE_COUNT; index++) {
        const x =
          ((index + MathUtils.seededRandom() - 0.5) * 2048) / TREE_COUNT;
        paintFoliage(
          context,
          x,
          rowY + 110 * MathUtils.seededRandom(),
          55 + 45 * MathUtils.seededRandom(),
        );
      }
    }
  });
  texture.wrapS = MirroredRepeatWrapping;
  texture.repeat.x = 6;
  return texture;
}

function createPanorama(
  map: Texture,
  radiusMeters: number,
  heightMeters: number,
): Mesh {
  const geometry = new CylinderGeometry(
    radiusMeters,
    radiusMeters,
    heightMeters,
    64,
    1,
    true,
  );
  return new Mesh(
    geometry.translate(0, heightMeters / 2 - 0.1, 0),
    new MeshBasicMaterial({
      map,
      side: BackSide,
      alphaTest: 0.5,
      toneMapped: false,
      dithering: true,
    }),
  );
}

function createFloodlight(x: number, z: number): Group {
  const map = paintTexture(256, 256, context => {
    const gradient = context.createRadialGradient(128, 128, 0, 128, 128, 128);
    gradient.addColorStop(0.08, '#ffffff');
    gradient.addColorStop(0.14, '#cfe0ff99');
    gradient.addColorStop(0.4, '#7fa6ee26');
    gradient.addColorStop(1, '#7fa6ee00');
    context.fillStyle = gradient;
    context.fillRect(0, 0, 256, 256);
  });
  const glow = new Sprite(
    new SpriteMaterial({
      map,
      blending: AdditiveBlending,
      depthTest: false,
      toneMapped: false,
    }),
  );
  glow.position.set(x, FLOODLIGHT_HEIGHT_METERS, z);
  glow.scale.set(3.4, 2.6, 1);
  const pole = new BoxGeometry(0.09, FLOODLIGHT_HEIGHT_METERS, 0.09).translate(
    x,
    FLOODLIGHT_HEIGHT_METERS / 2,
    z,
  );
  return new Group().add(
    new Mesh(pole, new MeshBasicMaterial({color: '#1b222e'})),
    glow,
  );
}

/** The evening sky, a ring of trees and four floodlights, around the court's centre. */
export function createSurroundings(): Group {
  const floodlights = [-5.3, 5.3].flatMap(x =>
    [-8, 8].map(z => createFloodlight(x, z)),
  );
  return new Group().add(
    createPanorama(paintSky(), 80, 56),
    createPanorama(paintTreeLine(), 30, 8),
    ...floodlights,
  );
}
