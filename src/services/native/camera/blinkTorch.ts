import type {CameraController, TorchMode} from 'react-native-vision-camera';

/** Short enough for the exposure to recover between the last blink and the recording. */
const BLINK_DURATION_MS = 250;

/**
 * Not the `torchMode` prop, which reports a refused torch as a failure of the
 * whole camera. Android refuses whenever the session is not running.
 */
export function blinkTorch(controller: CameraController): void {
  function setTorchMode(mode: TorchMode): Promise<void> {
    return controller
      .setTorchMode(mode)
      .catch((error: unknown) =>
        console.warn(`setTorchMode failed for mode ${mode}`, error),
      );
  }

  setTorchMode('on').then(() =>
    setTimeout(() => setTorchMode('off'), BLINK_DURATION_MS),
  );
}
