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
  // Each frame is rendered while the previous one is in transfer.
  let transfer = Promise.resolve();
  for (const timeSeconds of timesSeconds) {
    const {data} = compositor.renderFrame(timeSeconds);
    await transfer;
    transfer = sendData(data);
  }
  await transfer;
}

exposeFunctions({renderFrames});
