import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Path} from 'react-native-svg';

async function emitVideoEvent(eventName: string): Promise<void> {
  await act(async () =>
    screen
      .getAllByTestId('video')
      .forEach(video => fireEvent(video, eventName)),
  );
}

/** Lays out every visible `SwingVideo`, loads its clip and completes its first seek. */
export async function loadVideos(): Promise<void> {
  const layout = {x: 0, y: 0, width: 300, height: 400};
  for (const viewport of await screen.findAllByTestId('swing-video')) {
    fireEvent(viewport, 'layout', {nativeEvent: {layout}});
  }
  await emitVideoEvent('load');
  await completeSeeks();
}

export function completeSeeks(): Promise<void> {
  return emitVideoEvent('seek');
}

export function getVideoPositionsMs(): number[] {
  return screen
    .getAllByTestId('video')
    .map(({props}) => Math.round(1000 * props.positionSeconds.current));
}

/** Returns the current path data of an overlay layer in the first visible `SwingVideo`. */
export function getOverlayPath(layerName: string): string {
  const [viewport] = screen.getAllByTestId('swing-video');
  // Reanimated exposes animated props on the `Path`, not on its host element.
  const [layer] = within(viewport)
    .UNSAFE_getAllByType(Path)
    .filter(({props}) => props.testID === `overlay-${layerName}`);
  return layer.props.jestAnimatedProps.value.d;
}
