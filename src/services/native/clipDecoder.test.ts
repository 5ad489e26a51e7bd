import {createVideoDecoder} from 'palascope-native';

import {clipDecoder} from './clipDecoder';

jest.mock('palascope-native', () => ({createVideoDecoder: jest.fn()}));

const FRAME_DURATION_US = 40_000;

/** One second at 25 fps. As on iOS, the frame that covers the start time is reported at that time. */
function mockDecoder({firstTimeUs = 0, frameCount = 25, rotationDegrees = 0}) {
  const timesUs = Array.from(
    {length: frameCount},
    (_, index) => firstTimeUs + index * FRAME_DURATION_US,
  );
  let pendingTimesUs = [];
  const decoder = {
    openFile: jest.fn(async () => ({durationUs: 1_000_000, rotationDegrees})),
    startDecoding: jest.fn(async startUs => {
      pendingTimesUs = timesUs.map(timeUs =>
        timeUs < startUs && startUs < timeUs + FRAME_DURATION_US
          ? startUs
          : timeUs,
      );
    }),
    async readFrame(minTimeUs) {
      pendingTimesUs = pendingTimesUs.filter(timeUs => timeUs >= minTimeUs);
      const timeUs = pendingTimesUs.shift();
      const pixels = Uint8Array.of(16, 235).buffer;
      return timeUs === undefined
        ? undefined
        : {timeUs, pixels, matrix: 'bt2020', transfer: 'hlg'};
    },
    closeFile: jest.fn(),
  };
  jest.mocked(createVideoDecoder).mockReturnValue(decoder);
  return decoder;
}

function openClip(track = {}) {
  mockDecoder(track);
  return clipDecoder.openClip('/clip.mp4');
}

async function readPassTimes(clip, startMs, intervalMs) {
  await clip.startPass(startMs, intervalMs);
  const timesMs = [];
  let frame = await clip.readFrame();
  while (frame) {
    timesMs.push(frame.timeMs);
    frame = await clip.readFrame();
  }
  return timesMs;
}

it.each([
  [0, 0],
  [89.99, 90],
  [-180, 180],
  [-90, 270],
  [270, 270],
])('normalizes a rotation of %d degrees to %d', async (reported, expected) => {
  const clip = await openClip({rotationDegrees: reported});

  expect(clip.info).toEqual({durationMs: 1000, rotationDegrees: expected});
});

it('passes on the pixels and the color description', async () => {
  const clip = await openClip();
  await clip.startPass(0, 0);

  expect(await clip.readFrame()).toEqual({
    timeMs: 0,
    pixels: Uint8Array.of(16, 235),
    matrix: 'bt2020',
    transfer: 'hlg',
  });
});

it('yields each first frame at least one interval after the previous one', async () => {
  const clip = await openClip();

  expect(await readPassTimes(clip, 0, 300)).toEqual([0, 320, 640, 960]);
});

it('skips the frame that covers startMs but begins before it', async () => {
  const clip = await openClip();

  expect(await readPassTimes(clip, 850, 0)).toEqual([880, 920, 960]);
});

it('seeks backwards for a second pass', async () => {
  const clip = await openClip();
  await readPassTimes(clip, 800, 0);

  expect(await readPassTimes(clip, 400, 400)).toEqual([400, 800]);
});

it('starts decoding shortly before a late pass', async () => {
  const decoder = mockDecoder({});

  await readPassTimes(await clipDecoder.openClip('/clip.mp4'), 900, 0);

  expect(decoder.startDecoding).toHaveBeenLastCalledWith(650_000);
});

it('keeps the player’s timeline when an edit list delays the first frame', async () => {
  const clip = await openClip({firstTimeUs: 70_000, frameCount: 3});

  expect(await readPassTimes(clip, 0, 0)).toEqual([70, 110, 150]);
});

it('includes the delay of the first frame in the duration', async () => {
  const clip = await openClip({firstTimeUs: 70_000});

  expect(clip.info.durationMs).toBe(1070);
});

it('reports a frame at the same time in a pass that starts at it', async () => {
  const clip = await openClip({firstTimeUs: 66_667});
  const timesMs = await readPassTimes(clip, 0, 0);

  for (const [index, timeMs] of timesMs.entries()) {
    expect(await readPassTimes(clip, timeMs, 0)).toEqual(timesMs.slice(index));
  }
});

it('omits the frames that an edit list hides', async () => {
  const clip = await openClip({firstTimeUs: -80_000, frameCount: 4});

  expect(await readPassTimes(clip, -100, 0)).toEqual([0, 40]);
});

it('closes the file when it cannot be opened', async () => {
  const decoder = mockDecoder({});
  decoder.openFile.mockRejectedValue(new Error('No video track'));

  await expect(clipDecoder.openClip('/a.mp4')).rejects.toThrow('No video');

  expect(decoder.closeFile).toHaveBeenCalledTimes(1);
});

it('rejects a video track without frames', async () => {
  await expect(openClip({frameCount: 0})).rejects.toThrow(
    'The video track of /clip.mp4 has no frame',
  );
});
