import {
  CylinderGeometry,
  ExtrudeGeometry,
  Group,
  Mesh,
  MeshPhongMaterial,
  Path,
  Shape,
  Vector2,
  type Material,
  type Texture,
} from 'three';
import {RACKET_HEAD_METERS, RACKET_TIP_METERS} from '../rig/Rig';
import {paintTexture} from './textures';

const HANDLE_TOP_METERS = 0.06;
/** The side of the square, from the handle's top upwards, that the face texture spans. */
const FACE_TEXTURE_METERS = 0.34;

interface RacketDesign {
  faceMaterial: Material;
  frameMaterial: Material;
  handleMaterial: Material;
  halfWidthMeters: number;
  /** From the palm to the widest point: 0.25 is round, 0.3 a diamond. */
  widestPointMeters: number;
}

function createOutline({
  halfWidthMeters: x,
  widestPointMeters: y,
}: RacketDesign): Shape {
  const tipY = RACKET_TIP_METERS;
  const outline = new Shape()
    .moveTo(0.016, HANDLE_TOP_METERS)
    .bezierCurveTo(0.02, 0.14, x, 0.15, x, y)
    .bezierCurveTo(x, y + 0.075, 0.075, tipY, 0, tipY)
    .bezierCurveTo(-0.075, tipY, -x, y + 0.075, -x, y)
    .bezierCurveTo(-x, 0.15, -0.02, 0.14, -0.016, HANDLE_TOP_METERS);
  const throatHoles = [1, -1].map(
    sign =>
      new Path([
        new Vector2(sign * 0.004, 0.098),
        new Vector2(sign * 0.046, 0.152),
        new Vector2(sign * 0.004, 0.146),
      ]),
  );
  outline.holes.push(...throatHoles);
  return outline;
}

/** Builds a 45.5 cm padel racket for `Player.racketMount`. */
export function createRacket(design: RacketDesign): Group {
  const head = new ExtrudeGeometry(createOutline(design), {
    depth: 0.028,
    bevelSize: 0.003,
    bevelThickness: 0.005,
    bevelSegments: 2,
  }).translate(0, 0, -0.014);
  const {position, uv} = head.attributes;
  for (let index = 0; index < uv.count; index++) {
    uv.setXY(
      index,
      position.getX(index) / FACE_TEXTURE_METERS + 0.5,
      (position.getY(index) - HANDLE_TOP_METERS) / FACE_TEXTURE_METERS,
    );
  }
  const handle = new CylinderGeometry(0.0175, 0.019, 0.135, 8).translate(
    0,
    0.007,
    0,
  );
  const meshes = [
    new Mesh(head, [design.faceMaterial, design.frameMaterial]),
    new Mesh(handle, design.handleMaterial),
  ];
  for (const mesh of meshes) {
    mesh.castShadow = true;
  }
  return new Group().add(...meshes);
}

function paintFaceTexture(): Texture {
  return paintTexture(512, 512, context => {
    context.fillStyle = '#20242e';
    context.fillRect(0, 0, 512, 512);
    context.fillStyle = '#f2f2ee';
    context.fill(new Path2D('M40 160 256 280 472 160V240L256 360 40 240Z'));
    context.fillStyle = '#07090d';
    context.strokeStyle = '#80858f';
    context.lineWidth = 3;
    for (let row = -4; row <= 4; row++) {
      for (let column = -4; column <= 4; column++) {
        const x = (column + Math.abs(row % 2) / 2) * 36;
        const y = row * 32;
        if (Math.hypot(x, y) < 138) {
          context.beginPath();
          context.arc(256 + x, 195 + y, 9, 0, 2 * Math.PI);
          context.fill();
          context.stroke();
        }
      }
    }
  });
}

export function createReferenceRacket(): Group {
  return createRacket({
    faceMaterial: new MeshPhongMaterial({
      map: paintFaceTexture(),
      shininess: 12,
    }),
    frameMaterial: new MeshPhongMaterial({color: '#d9dde4', shininess: 60}),
    handleMaterial: new MeshPhongMaterial({color: '#eeeeee'}),
    halfWidthMeters: 0.13,
    widestPointMeters: RACKET_HEAD_METERS,
  });
}
