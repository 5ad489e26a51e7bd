import {
  DoubleSide,
  MeshPhongMaterial,
  type MeshPhongMaterialParameters,
} from 'three';
import {paintTexture} from '../../renderer/page/textures';
import {paintLogo, paintPrint, paintRandomShape, setColor} from './artwork';
import {
  sampleDarkColor,
  sampleEquipmentColor,
  sampleLightColor,
} from './colors';
import {
  sampleBoolean,
  sampleItem,
  sampleLogUniform,
  sampleOffset,
  sampleUniform,
} from './random';

const TEXTURE_SIZE_PX = 64;
/** The centre of the hitting area in the face texture. */
const FACE_CENTER_PX = {x: 32, y: 26};
const HOLE_SPACING_PX = 5;
const HOLE_FIELD_RADIUS_PX = 17.5;
/** A flat face that mirrors a lamp turns pale all over, whatever its colour. */
const GLARE_PROBABILITY = 0.2;

function paintHoles(context: CanvasRenderingContext2D): void {
  setColor(
    context,
    sampleBoolean(0.75) ? sampleDarkColor() : sampleLightColor(),
  );
  context.globalAlpha = sampleUniform(0, 0.7);
  const radius = HOLE_FIELD_RADIUS_PX;
  for (let y = -radius; y <= radius; y += HOLE_SPACING_PX) {
    for (let x = -radius; x <= radius; x += HOLE_SPACING_PX) {
      if (Math.hypot(x, y) <= radius) {
        context.fillRect(x - 1, y - 1, 2, 2);
      }
    }
  }
}

function paintFace(context: CanvasRenderingContext2D, baseColor: string): void {
  const printColors = [sampleEquipmentColor(), sampleEquipmentColor()];
  paintPrint(context, [baseColor, ...printColors], sampleItem([0, 4, 14]), 40);
  context.translate(FACE_CENTER_PX.x, FACE_CENTER_PX.y + sampleOffset(4));
  context.rotate(sampleItem([0, 0, Math.PI / 2]));
  setColor(context, sampleItem(printColors));
  sampleItem([paintLogo, paintRandomShape])(context, sampleUniform(14, 42));
  paintHoles(context);
}

export function createLacquerMaterial(
  parameters: MeshPhongMaterialParameters,
): MeshPhongMaterial {
  const material = new MeshPhongMaterial(parameters);
  material.specular.setScalar(sampleLogUniform(0.02, 0.6));
  return material;
}

export function createFaceMaterial(baseColor: string): MeshPhongMaterial {
  const map = paintTexture(TEXTURE_SIZE_PX, TEXTURE_SIZE_PX, context =>
    paintFace(context, baseColor),
  );
  const material = createLacquerMaterial({map});
  if (sampleBoolean(GLARE_PROBABILITY)) {
    material.emissive.setScalar(sampleLogUniform(0.005, 0.4));
  }
  return material;
}

/** Strings are thinner than a pixel, so they appear as a translucent film. */
export function createStringMaterial(): MeshPhongMaterial {
  const color = sampleBoolean(0.4)
    ? sampleLightColor()
    : sampleEquipmentColor();
  return new MeshPhongMaterial({
    map: paintTexture(TEXTURE_SIZE_PX, TEXTURE_SIZE_PX, context =>
      paintFace(context, color),
    ),
    opacity: sampleUniform(0.08, 0.45),
    side: DoubleSide,
  });
}
