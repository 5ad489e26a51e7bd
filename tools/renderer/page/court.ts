import {
  BoxGeometry,
  DoubleSide,
  Group,
  HemisphereLight,
  MathUtils,
  Mesh,
  MeshBasicMaterial,
  MeshLambertMaterial,
  PlaneGeometry,
  RepeatWrapping,
  Scene,
  SpotLight,
  type Material,
  type Texture,
  type Vector3Tuple,
} from 'three';
import {createSurroundings} from './surroundings';
import {paintTexture} from './textures';

const HALF_WIDTH_METERS = 5;
const HALF_LENGTH_METERS = 10;
const SERVICE_LINE_METERS = 6.95;
const PANEL_WIDTH_METERS = 2;
const NET_HEIGHT_METERS = 0.88;
const WIRE_PITCH_METERS = 0.05;
const RANDOM_SEED = 7;

const STEEL = new MeshLambertMaterial({color: '#2f3743'});
const WHITE_PAINT = new MeshLambertMaterial({color: '#e8edf2'});
const GLASS = new MeshBasicMaterial({
  color: '#6f9fd0',
  transparent: true,
  opacity: 0.08,
  depthWrite: false,
  side: DoubleSide,
});

function createBox(
  size: Vector3Tuple,
  center: Vector3Tuple,
  material: Material,
): Mesh {
  return new Mesh(new BoxGeometry(...size).translate(...center), material);
}

function tileTexture(
  texture: Texture,
  columnCount: number,
  rowCount: number,
): Texture {
  texture.wrapS = RepeatWrapping;
  texture.wrapT = RepeatWrapping;
  texture.repeat.set(columnCount, rowCount);
  texture.anisotropy = 4;
  return texture;
}

function createFloor(): Group {
  const grain = paintTexture(256, 256, context => {
    for (let index = 0; index < 256 * 256; index++) {
      context.fillStyle = `hsl(0 0% ${81 + 12 * MathUtils.seededRandom()}%)`;
      context.fillRect(index % 256, Math.floor(index / 256), 1, 1);
    }
  });
  const turf = new MeshLambertMaterial({
    color: '#41669f',
    map: tileTexture(grain, 6, 12),
  });
  const widthMeters = 2 * HALF_WIDTH_METERS;
  return new Group().add(
    createBox([widthMeters, 0.02, 2 * HALF_LENGTH_METERS], [0, -0.01, 0], turf),
    createBox(
      [widthMeters, 0.004, 0.05],
      [0, 0, SERVICE_LINE_METERS],
      WHITE_PAINT,
    ),
    createBox(
      [widthMeters, 0.004, 0.05],
      [0, 0, -SERVICE_LINE_METERS],
      WHITE_PAINT,
    ),
    createBox(
      [0.05, 0.004, 2 * SERVICE_LINE_METERS + 0.4],
      [0, 0, 0],
      WHITE_PAINT,
    ),
    createBox(
      [14, 0.02, 24],
      [0, -0.03, 0],
      new MeshLambertMaterial({color: '#6d7890'}),
    ),
    createBox(
      [70, 0.02, 70],
      [0, -0.06, 0],
      new MeshLambertMaterial({color: '#4d6e66'}),
    ),
  );
}

function createWireMesh(
  widthMeters: number,
  bottomMeters: number,
  topMeters: number,
): Mesh {
  const heightMeters = topMeters - bottomMeters;
  const cell = paintTexture(32, 32, context => {
    context.fillStyle = '#14181e';
    context.fillRect(0, 0, 32, 3);
    context.fillRect(0, 0, 3, 32);
  });
  const map = tileTexture(
    cell,
    widthMeters / WIRE_PITCH_METERS,
    heightMeters / WIRE_PITCH_METERS,
  );
  return new Mesh(
    new PlaneGeometry(widthMeters, heightMeters).translate(
      0,
      bottomMeters + heightMeters / 2,
      0,
    ),
    new MeshBasicMaterial({
      map,
      transparent: true,
      depthWrite: false,
      side: DoubleSide,
    }),
  );
}

/** One section of wall: glass up to `glassMeters`, then wire mesh up to `topMeters`. */
function createPanel(glassMeters: number, topMeters: number): Group {
  const glass = new PlaneGeometry(PANEL_WIDTH_METERS, glassMeters).translate(
    0,
    glassMeters / 2,
    0,
  );
  return new Group().add(
    new Mesh(glass, GLASS),
    createWireMesh(PANEL_WIDTH_METERS, glassMeters, topMeters),
    ...[0, glassMeters, topMeters].map(y =>
      createBox([PANEL_WIDTH_METERS, 0.04, 0.04], [0, y, 0], STEEL),
    ),
    ...[-1, 1].map(x =>
      createBox([0.05, topMeters, 0.08], [x, topMeters / 2, 0], STEEL),
    ),
  );
}

/** The back wall and both side walls of the half at negative z. */
function createHalfEnclosure(): Group {
  const backPanels = [-4, -2, 0, 2, 4].map(x =>
    createPanel(3, 4).translateX(x).translateZ(-HALF_LENGTH_METERS),
  );
  const sidePanels = [-HALF_WIDTH_METERS, HALF_WIDTH_METERS].flatMap(x =>
    [
      createPanel(3, 4),
      createPanel(2, 3),
      createPanel(0, 3),
      createPanel(0, 3),
      createPanel(0, 3),
    ].map((panel, index) =>
      panel
        .translateX(x)
        .translateZ((index + 0.5) * PANEL_WIDTH_METERS - HALF_LENGTH_METERS)
        .rotateY(Math.PI / 2),
    ),
  );
  return new Group().add(...backPanels, ...sidePanels);
}

/** A floodlit court whose back glass is `backGlassMeters` behind the origin. */
export function createCourtScene(backGlassMeters: number): Scene {
  MathUtils.seededRandom(RANDOM_SEED);
  const court = new Group().add(
    createFloor(),
    createHalfEnclosure(),
    createHalfEnclosure().rotateY(Math.PI),
    createWireMesh(2 * HALF_WIDTH_METERS, 0, NET_HEIGHT_METERS),
    createBox(
      [2 * HALF_WIDTH_METERS, 0.05, 0.02],
      [0, NET_HEIGHT_METERS, 0],
      WHITE_PAINT,
    ),
    createSurroundings(),
  );
  court.position.set(0.4, 0, HALF_LENGTH_METERS - backGlassMeters);
  const floodlight = new SpotLight('#eaf2ff', 190, 0, 0.85, 1);
  floodlight.position.set(0, 8, 0.6);
  return new Scene().add(
    court,
    floodlight,
    new HemisphereLight('#9db9ef', '#223044', 1.1),
  );
}
