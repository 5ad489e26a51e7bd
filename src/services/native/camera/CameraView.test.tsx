import {renderAsync, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Camera, getDefaultCameraDevice} from 'react-native-vision-camera';

import {CameraView} from './CameraView';
import {Recording} from './Recording';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('./Recording');
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: jest.fn(async position => ({position})),
  useVideoOutput: () => 'videoOutput',
}));

async function renderCameraView() {
  const props = {
    ref: createRef(),
    isActive: true,
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  await renderAsync(<CameraView {...props} />);
  return props;
}

beforeEach(() => jest.clearAllMocks());

it('requests 60 fps from the back camera', async () => {
  await renderCameraView();

  expect(jest.mocked(Camera).mock.lastCall[0]).toMatchObject({
    device: {position: 'back'},
    constraints: [{fps: 60}],
  });
});

it.each([true, false])('reports hasTorch %s when started', async hasTorch => {
  jest.mocked(getDefaultCameraDevice).mockResolvedValueOnce({hasTorch});
  const {onReady} = await renderCameraView();

  jest.mocked(Camera).mock.lastCall[0].onStarted();

  expect(onReady).toHaveBeenCalledWith({hasTorch});
});

it('reports a phone without a back camera as unavailable', async () => {
  jest.mocked(getDefaultCameraDevice).mockResolvedValueOnce(undefined);

  const {onUnavailable} = await renderCameraView();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('reports a failed camera lookup as unavailable', async () => {
  jest.mocked(getDefaultCameraDevice).mockRejectedValueOnce(new Error('init'));

  const {onUnavailable} = await renderCameraView();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('cancels a running recording on unmount', async () => {
  const {ref} = await renderCameraView();
  ref.current.recordClip(10_000);

  await screen.unmountAsync();

  expect(Recording.prototype.requestCancel).toHaveBeenCalledTimes(1);
});
