import {BODY_IDS} from '../../renderer/body/bodyVariants';
import {exposeFunctions, sendData} from '../../renderer/page/bridge';
import {loadPlayer, type Player} from '../../renderer/page/player';
import type {SceneRecord} from '../records';
import {paintBackground} from './backgrounds';
import {loadPanoramas} from './panoramas';
import {sampleItem, setRandomSeed} from './random';
import {renderRandomScene} from './scenes';

let cachedPanoramas: HTMLCanvasElement[] | undefined;
let cachedPlayers: Player[] | undefined;

async function renderBackgrounds(seeds: number[]): Promise<void> {
  const panoramas = (cachedPanoramas ??= await loadPanoramas());
  const pictures = seeds.map(seed => {
    setRandomSeed(seed);
    return paintBackground(panoramas).data;
  });
  await sendData(new Blob(pictures));
}

async function renderScenes(seeds: number[]): Promise<SceneRecord[]> {
  const players = (cachedPlayers ??= await Promise.all(
    BODY_IDS.map(bodyId => loadPlayer(bodyId)),
  ));
  const scenes = seeds.map(seed => {
    setRandomSeed(seed);
    return renderRandomScene(sampleItem(players));
  });
  const layers = scenes.flatMap(scene => scene.layers);
  await sendData(new Blob(layers.map(layer => layer.resolvePixels())));
  return scenes.map(scene => scene.record);
}

exposeFunctions({renderBackgrounds, renderScenes});
