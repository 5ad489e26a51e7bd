import {
  CircleGeometry,
  ExtrudeGeometry,
  Group,
  Mesh,
  Shape,
  TorusGeometry,
  Vector3,
  type Material,
} from 'three';
import {createRacket} from '../../renderer/page/racket';
import {RACKET_HEAD_METERS, RACKET_TIP_METERS} from '../../renderer/rig/Rig';
import {sampleEquipmentColor, sampleLightColor} from './colors';
import {createTube} from './tubes';
import {
  createFaceMaterial,
  createLacquerMaterial,
  createStringMaterial,
} from './racketMaterials';
import {sampleBoolean, sampleUniform, sampleWeighted} from './random';

const HANDLE_RADIUS_METERS = 0.017;
const HANDLE_END_METERS = -0.06;

/** `group` has its origin in the palm and +y towards the tip. */
export interface Racket {
  group: Group;
  tipMeters: number;
  headMeters: number;
}

interface RacketMaterials {
  faceMaterial: Material;
  frameMaterial: Material;
  handleMaterial: Material;
}

function createHandle(topMeters: number, material: Material): Mesh {
  return createTube(
    new Vector3(0, HANDLE_END_METERS, 0),
    new Vector3(0, topMeters, 0),
    [HANDLE_RADIUS_METERS, HANDLE_RADIUS_METERS],
    material,
  );
}

function createPadelRacket(materials: RacketMaterials): Racket {
  const group = createRacket({
    ...materials,
    halfWidthMeters: sampleUniform(0.118, 0.135),
    widestPointMeters: sampleUniform(0.245, 0.305),
  });
  return {group, tipMeters: RACKET_TIP_METERS, headMeters: RACKET_HEAD_METERS};
}

function createTennisRacket({
  faceMaterial,
  frameMaterial,
  handleMaterial,
}: RacketMaterials): Racket {
  const tipMeters = sampleUniform(0.56, 0.63);
  const halfLength = sampleUniform(0.16, 0.175);
  const halfWidth = sampleUniform(0.12, 0.135);
  const beamRadius = sampleUniform(0.008, 0.013);
  const headMeters = tipMeters - halfLength;
  const hoop = new TorusGeometry(halfWidth, beamRadius, 5, 20);
  const strings = new CircleGeometry(halfWidth, 20);
  for (const geometry of [hoop, strings]) {
    geometry
      .scale(1, halfLength / (halfWidth + beamRadius), 1.3)
      .translate(0, headMeters, 0);
  }
  const handleTop = new Vector3(0, sampleUniform(0.13, 0.17), 0);
  const throatBeams = [-1, 1].map(sign => {
    const hoopPoint = new Vector3(
      sign * 0.55 * halfWidth,
      headMeters - 0.78 * halfLength,
      0,
    );
    return createTube(
      handleTop,
      hoopPoint,
      [beamRadius, beamRadius],
      frameMaterial,
    );
  });
  const group = new Group().add(
    new Mesh(hoop, faceMaterial),
    new Mesh(strings, createStringMaterial()),
    createHandle(handleTop.y, handleMaterial),
    ...throatBeams,
  );
  return {group, tipMeters, headMeters};
}

function createPickleballPaddle({
  faceMaterial,
  frameMaterial,
  handleMaterial,
}: RacketMaterials): Racket {
  const handleTopMeters = 0.07;
  const length = sampleUniform(0.27, 0.31);
  const corner = sampleUniform(0.15, 0.35);
  // The outline spans the unit square, which is also its texture's range.
  const outline = new Shape()
    .moveTo(0.6, 0)
    .quadraticCurveTo(1, 0.12, 1, 0.3)
    .lineTo(1, 1 - corner)
    .quadraticCurveTo(1, 1, 1 - corner, 1)
    .lineTo(corner, 1)
    .quadraticCurveTo(0, 1, 0, 1 - corner)
    .lineTo(0, 0.3)
    .quadraticCurveTo(0, 0.12, 0.4, 0);
  const blade = new ExtrudeGeometry(outline, {
    depth: 1,
    bevelEnabled: false,
    curveSegments: 5,
  })
    .translate(-0.5, 0, -0.5)
    .scale(sampleUniform(0.185, 0.21), length, sampleUniform(0.014, 0.022))
    .translate(0, handleTopMeters, 0);
  const group = new Group().add(
    new Mesh(blade, [faceMaterial, frameMaterial]),
    createHandle(handleTopMeters, handleMaterial),
  );
  return {
    group,
    tipMeters: handleTopMeters + length,
    headMeters: handleTopMeters + 0.55 * length,
  };
}

export function createRandomRacket(): Racket {
  const baseColor = sampleEquipmentColor();
  const createShape = sampleWeighted([
    [70, createPadelRacket],
    [22, createTennisRacket],
    [8, createPickleballPaddle],
  ]);
  return createShape({
    faceMaterial: createFaceMaterial(baseColor),
    frameMaterial: createLacquerMaterial({
      color: sampleBoolean(0.6) ? baseColor : sampleEquipmentColor(),
    }),
    handleMaterial: createLacquerMaterial({
      color: sampleBoolean(0.35) ? sampleLightColor() : sampleEquipmentColor(),
    }),
  });
}
