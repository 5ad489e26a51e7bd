import type {Shot} from '../shot';
import {exposeFunctions, sendData} from './bridge';
import {Compositor} from './Compositor';
import {Stage} from './Stage';

async function renderFrames({
  shot,
  timesSeconds,
}: {
  shot: Shot;
  timesSeconds: number[];
}): Promise<void> {
  const compositor = new Compositor(shot, await Stage.loadShot(shot));
  for (const timeSeconds of timesSeconds) {
    await sendData(compositor.renderFrame(timeSeconds).data);
  }
}

exposeFunctions({renderFrames});
