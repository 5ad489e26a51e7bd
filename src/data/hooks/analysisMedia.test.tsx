import {act, renderHook} from '@testing-library/react-native';

import {REFERENCES} from 'assets/references';
import type {Analysis} from 'features/history';
import {ServicesContext} from 'services/ServicesContext';

import {createFakeServices, type FakeServices} from '../../../dev/fakeServices';
import {buildAnalysis, buildRating} from '../../../dev/testing/builders';
import {storeAnalyses} from '../../../dev/testing/seedStorage';
import {useAnalysisRating, useClipUri, usePosterUri} from './analysisMedia';

const FIRST_ANALYSIS = buildAnalysis({id: 'first', score: 55});
const SECOND_ANALYSIS = buildAnalysis({id: 'second', score: 62});

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  await storeAnalyses(services, [FIRST_ANALYSIS, SECOND_ANALYSIS]);
});

async function renderMediaHook<Result>(
  useMedia: (analysis: Analysis) => Result,
  analysis = FIRST_ANALYSIS,
) {
  const hook = renderHook(useMedia, {
    initialProps: analysis,
    wrapper: ({children}) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  await act(async () => {});
  return hook;
}

it.each([
  ['clip.mp4', useClipUri],
  ['poster.jpg', usePosterUri],
])('resolves the URI of %s', async (fileName, useUri) => {
  const {result} = await renderMediaHook(useUri);

  expect(result.current.value).toBe(
    `file:///private/analyses/first/${fileName}`,
  );
});

it('resolves the bundled video for a template analysis', async () => {
  const analysis = buildAnalysis({source: 'template', strokeId: 'vibora'});

  const {result} = await renderMediaHook(useClipUri, analysis);

  expect(result.current.value).toBe(REFERENCES.vibora.video);
});

it.each([
  ['clip.mp4', useClipUri],
  ['poster.jpg', usePosterUri],
  ['rating.json', useAnalysisRating],
])('reports a missing %s as unavailable', async (fileName, useMedia) => {
  await services.fileStore.removePath(`analyses/first/${fileName}`);

  const {result} = await renderMediaHook<{status: string}>(useMedia);

  expect(result.current.status).toBe('unavailable');
});

it('reports a rating whose key frames are missing as unavailable', async () => {
  const json = JSON.stringify(buildRating({frames: []}));
  await services.fileStore.writeText('analyses/first/rating.json', json);

  const {result} = await renderMediaHook(useAnalysisRating);

  expect(result.current.status).toBe('unavailable');
});

it('loads the rating on reload after a rejected read', async () => {
  jest
    .spyOn(services.fileStore, 'readText')
    .mockRejectedValueOnce(new Error('EIO'));
  const {result} = await renderMediaHook(useAnalysisRating);

  await act(async () => result.current.reload());

  expect(result.current.value?.score).toBe(55);
});

it('never returns the rating of the previous analysis', async () => {
  const {result, rerender} = await renderMediaHook(useAnalysisRating);

  rerender(SECOND_ANALYSIS);

  expect(result.current).toMatchObject({status: 'loading', value: null});
  await act(async () => {});
  expect(result.current.value?.score).toBe(62);
});
