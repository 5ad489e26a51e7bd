import {blinkTorch} from './blinkTorch';

jest.useFakeTimers();

it('lights the torch for 250 ms', async () => {
  const setTorchMode = jest.fn().mockResolvedValue(undefined);

  blinkTorch({setTorchMode});

  await jest.advanceTimersByTimeAsync(249);
  expect(setTorchMode.mock.calls).toEqual([['on']]);
  await jest.advanceTimersByTimeAsync(1);
  expect(setTorchMode.mock.calls).toEqual([['on'], ['off']]);
});

it('only warns when the camera refuses the torch', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const error = new Error('Camera is not active.');

  blinkTorch({setTorchMode: jest.fn().mockRejectedValue(error)});
  await jest.runAllTimersAsync();

  expect(warn).toHaveBeenCalledWith('setTorchMode failed for mode on', error);
});
