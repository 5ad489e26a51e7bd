import {useIsFocused} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import {Profiler, type ComponentProps} from 'react';

import {buildRating} from '../../../dev/testing/builders';
import {advanceTime} from '../../../dev/testing/interactions';
import {
  completeSeeks,
  getOverlayPath,
  getVideoPositionsMs,
  loadVideos,
} from '../../../dev/testing/videoInteractions';
import {SwingVideo} from '.';

jest.mock('@react-navigation/native', () => ({useIsFocused: jest.fn()}));

const rating = buildRating();
const PAUSED_PLAYBACK = {frameIndex: 0, rate: 0};
const SLOW_PLAYBACK = {frameIndex: 0, rate: 0.25};

function TestVideo(props: Partial<ComponentProps<typeof SwingVideo>>) {
  return (
    <SwingVideo
      videoUri="file:///clip.mp4"
      track={rating}
      framing={() => ({x: 0, y: 0, width: 100, height: 100, isMirrored: false})}
      playback={PAUSED_PLAYBACK}
      {...props}
    />
  );
}

function advanceDisplayFrames() {
  return advanceTime(100);
}

async function playUntil(timeMs: number) {
  screen.getByTestId('video').props.positionSeconds.current = timeMs / 1000;
  await advanceDisplayFrames();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
});
afterEach(() => jest.useRealTimers());

it('seeks 2 ms into the requested frame', async () => {
  render(<TestVideo playback={{frameIndex: 15, rate: 0}} />);

  await loadVideos();

  expect(getVideoPositionsMs()).toEqual([1602]);
});

it('moves the overlay only when the new frame is on screen', async () => {
  render(<TestVideo />);
  await loadVideos();

  screen.rerender(<TestVideo playback={{frameIndex: 15, rate: 0}} />);
  await advanceDisplayFrames();
  expect(getOverlayPath('racket')).toBe('M30 51L15 50');

  await completeSeeks();
  await advanceDisplayFrames();
  expect(getOverlayPath('racket')).toBe('M30 51L44 50');
});

it('follows playback without a React render', async () => {
  const onRender = jest.fn();
  render(
    <Profiler id="video" onRender={onRender}>
      <TestVideo playback={SLOW_PLAYBACK} />
    </Profiler>,
  );
  await loadVideos();
  onRender.mockClear();

  await playUntil(1610);

  expect(getOverlayPath('racket')).toBe('M30 51L44 50');
  expect(onRender).not.toHaveBeenCalled();
});

it.each([
  ['reaches the last frame', 2210],
  ['wraps to the start of the clip', 10],
])('reports the end once when playback %s', async (_, timeMs) => {
  const onEnd = jest.fn();
  render(<TestVideo playback={SLOW_PLAYBACK} onEnd={onEnd} />);
  await loadVideos();

  await playUntil(timeMs);

  expect(onEnd).toHaveBeenCalledTimes(1);
});

it('mirrors the overlay in a viewport 300 wide', async () => {
  render(<TestVideo isMirrored />);

  await loadVideos();
  await advanceDisplayFrames();

  expect(getOverlayPath('racket')).toBe('M270 51L285 50');
});

it('draws the overlay without a clip', async () => {
  render(<TestVideo videoUri={null} />);

  await advanceDisplayFrames();

  expect(getOverlayPath('racket')).toBe('M30 51L15 50');
});

it('mounts no player on a covered screen', () => {
  jest.mocked(useIsFocused).mockReturnValue(false);

  render(<TestVideo />);

  expect(screen.queryByTestId('video')).toBeNull();
});
