import {copyFileRes, downloadFile} from '@dr.pogodin/react-native-fs';
import {Image} from 'react-native';

import {assetResolver} from './assetResolver';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFileRes: jest.fn(),
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
}));

const METRO_URL =
  'http://localhost:8081/assets/src/assets/references/vibora.mp4?platform=ios&hash=1f';

function resolveAssetWithUri(uri) {
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({uri});
  return assetResolver.resolveFilePath(1);
}

function mockMetroStatus(statusCode) {
  jest
    .mocked(downloadFile)
    .mockReturnValue({promise: Promise.resolve({statusCode})});
}

it('returns the path inside the bundle of an iOS release build', async () => {
  const path = await resolveAssetWithUri('file:///My%20App.app/vibora.mp4');

  expect(path).toBe('/My App.app/vibora.mp4');
});

it('extracts the raw resource of an Android release build', async () => {
  const path = await resolveAssetWithUri('src_assets_models_racket');

  expect(path).toBe('/cache/assets/src_assets_models_racket');
  expect(copyFileRes).toHaveBeenCalledWith(
    'src_assets_models_racket.raw',
    path,
  );
});

it('downloads the asset of a debug build to a file with its extension', async () => {
  mockMetroStatus(200);

  const path = await resolveAssetWithUri(METRO_URL);

  expect(path).toBe('/cache/assets/vibora.mp4');
  expect(downloadFile).toHaveBeenCalledWith({fromUrl: METRO_URL, toFile: path});
});

it('rejects when Metro answers with an error status', async () => {
  mockMetroStatus(404);

  await expect(resolveAssetWithUri(METRO_URL)).rejects.toThrow('status 404');
});
