import {pollPosition} from './pollPosition';

jest.useFakeTimers();

it('keeps polling after getCurrentPosition throws synchronously', async () => {
  const getCurrentPosition = jest
    .fn()
    .mockImplementationOnce(() => {
      throw new Error('Video Component is not mounted');
    })
    .mockResolvedValue(1.5);
  const onPosition = jest.fn();

  const stopPolling = pollPosition({getCurrentPosition}, onPosition);
  await jest.advanceTimersByTimeAsync(100);
  stopPolling();

  expect(onPosition).toHaveBeenCalledWith(1500);
});
