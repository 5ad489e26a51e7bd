import {createSeekQueue} from './seekQueue';

function createQueue() {
  const seekTimes: number[] = [];
  const completedTimes: number[] = [];
  const queue = createSeekQueue(timeMs => seekTimes.push(timeMs));
  const requestSeek = (timeMs: number) =>
    queue.requestSeek(timeMs, () => completedTimes.push(timeMs));
  return {...queue, requestSeek, seekTimes, completedTimes};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs only the newest of the requests that arrive during a seek', () => {
  const queue = createQueue();
  [100, 200, 300].forEach(queue.requestSeek);

  queue.completeSeek();

  expect(queue.seekTimes).toEqual([100, 300]);
  expect(queue.completedTimes).toEqual([100]);
});

it('completes a request for the current position without a seek', () => {
  const queue = createQueue();
  queue.requestSeek(100);
  queue.completeSeek();

  queue.requestSeek(100);

  expect(queue.seekTimes).toEqual([100]);
  expect(queue.completedTimes).toEqual([100, 100]);
});

it('seeks to the same time again after playback', () => {
  const queue = createQueue();
  queue.requestSeek(100);
  queue.completeSeek();

  queue.invalidatePosition();
  queue.requestSeek(100);

  expect(queue.seekTimes).toEqual([100, 100]);
});

it('completes a seek that the player never reports after 1500 ms', () => {
  const queue = createQueue();
  queue.requestSeek(100);

  jest.advanceTimersByTime(1500);

  expect(queue.completedTimes).toEqual([100]);
});

it('ignores a completion that is reported synchronously', () => {
  const onComplete = jest.fn();
  const queue = createSeekQueue(() => queue.completeSeek());

  queue.requestSeek(100, onComplete);

  expect(onComplete).not.toHaveBeenCalled();
});

it('completes nothing after cancellation', () => {
  const queue = createQueue();
  [100, 200].forEach(queue.requestSeek);

  queue.cancelSeeks();
  jest.runAllTimers();

  expect(queue.completedTimes).toEqual([]);
});
