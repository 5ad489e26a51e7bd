import {nodeModelRuntime} from '../../../../dev/node/nodeModelRuntime';
import {loadRenderedFrame} from '../../../../dev/testing/testFrames';
import {loadAnalysisModels} from '../loadAnalysisModels';
import {computeDistance} from '../math/geometry';
import {createPicture} from '../sampling/picture';
import {createUprightRegion} from '../sampling/region';
import {createTileLevels, findPeople} from '../scanning/findPeople';
import {estimatePose} from './estimatePose';
import {createImageModels} from './imageModels';
import {locateRacket} from './locateRacket';

const TORSO_PIXELS = 90;
const frame = loadRenderedFrame('bandejaPreparation');
const picture = createPicture(frame, 0, false);
const playerRegion = createUprightRegion({x: 137, y: 380}, 420);
let models;

beforeAll(async () => {
  models = createImageModels(await loadAnalysisModels(nodeModelRuntime));
});

it('finds the player once in overlapping tiles', async () => {
  const people = await findPeople(
    models,
    picture,
    createTileLevels(picture).flat(),
    [],
  );

  expect(people).toHaveLength(1);
  expect(
    computeDistance(people[0].region.center, playerRegion.center),
  ).toBeLessThan(15);
});

it('finds nobody in a picture that lies on its side', async () => {
  const sidewaysPicture = createPicture(frame, 90, false);
  const [tiles] = createTileLevels(sidewaysPicture);

  expect(await findPeople(models, sidewaysPicture, tiles, [])).toEqual([]);
});

it('places the racket wrist within 10 pixels', async () => {
  const {pose} = await estimatePose(models.poseFull, picture, playerRegion);

  expect(computeDistance(pose.rightWrist, {x: 75, y: 278})).toBeLessThan(10);
});

it('returns no pose for a crop of the empty court', async () => {
  const courtRegion = createUprightRegion({x: 290, y: 330}, 130);

  expect(await estimatePose(models.poseFull, picture, courtRegion)).toBeNull();
});

it.each([
  ['bandejaPreparation', {x: 75, y: 278}, {x: 90, y: 220}],
  ['bandejaFollowThrough', {x: 275, y: 338}, {x: 304, y: 316}],
])(
  'places the racket tip within 12 pixels in %s',
  async (frameName, wrist, expectedTip) => {
    const racketPicture = createPicture(loadRenderedFrame(frameName), 0, false);

    const {tips} = await locateRacket(
      models.racket,
      racketPicture,
      wrist,
      TORSO_PIXELS,
    );

    expect(computeDistance(tips[0], expectedTip)).toBeLessThan(12);
  },
);
