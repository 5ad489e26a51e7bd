import {callWithTimeout} from './callWithTimeout';

jest.useFakeTimers();

function waitForMs(durationMs: number) {
  return new Promise<void>(resolve => setTimeout(resolve, durationMs));
}

afterEach(() => jest.clearAllTimers());

it('resolves a response that arrives just before 15 s', async () => {
  const result = callWithTimeout(() => waitForMs(14_999).then(() => 'plans'));

  await jest.advanceTimersByTimeAsync(14_999);

  await expect(result).resolves.toBe('plans');
});

it('rejects as offline after 15 s', async () => {
  const result = callWithTimeout(() => waitForMs(60_000));

  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toMatchObject({reason: 'offline'});
});

it('does not time out while the sheet is open', async () => {
  const result = callWithTimeout(async onSheetChange => {
    onSheetChange(true);
    await waitForMs(120_000);
    onSheetChange(false);
    return 'purchased';
  });

  await jest.advanceTimersByTimeAsync(120_000);

  await expect(result).resolves.toBe('purchased');
});

it('times out 15 s after the sheet has closed', async () => {
  const handleRejection = jest.fn();
  callWithTimeout(async onSheetChange => {
    onSheetChange(true);
    await waitForMs(120_000);
    onSheetChange(false);
    await waitForMs(60_000);
  }).catch(handleRejection);

  await jest.advanceTimersByTimeAsync(134_999);
  expect(handleRejection).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleRejection).toHaveBeenCalledTimes(1);
});

it('clears its timer when the call settles', async () => {
  await callWithTimeout(async () => 'plans');

  expect(jest.getTimerCount()).toBe(0);
});
