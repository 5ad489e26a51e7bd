import {launchImageLibrary} from 'react-native-image-picker';

import {clipPicker} from './clipPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

function pickWithResponse(response) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return clipPicker.pickClip();
}

it('returns the decoded path and the size of the picked file', async () => {
  const clip = await pickWithResponse({
    assets: [{uri: 'file:///tmp/mi%20golpe.mov', fileSize: 2048}],
  });

  expect(clip).toEqual({absolutePath: '/tmp/mi golpe.mov', sizeBytes: 2048});
});

it('returns null when the player cancels', async () => {
  expect(await pickWithResponse({didCancel: true})).toBeNull();
});

it('rejects with the error code of the picker', async () => {
  await expect(pickWithResponse({errorCode: 'permission'})).rejects.toThrow(
    'permission',
  );
});

it('rejects when iOS returns its temporary directory for a video that it could not load', async () => {
  const response = {assets: [{uri: 'file:///tmp/', fileSize: 64}]};

  await expect(pickWithResponse(response)).rejects.toThrow('returned no file');
});
