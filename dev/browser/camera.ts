import type {CameraPermission, CameraService} from 'services/camera';

import {stopStream, WebcamView} from './WebcamView';

async function getPermission(): Promise<CameraPermission> {
  const {state} = await navigator.permissions.query({name: 'camera'});
  return state === 'prompt' ? 'undetermined' : state;
}

async function requestPermission(): Promise<CameraPermission> {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia({video: true}));
    return 'granted';
  } catch (error) {
    // `WebcamView` reports every other error as an unavailable camera.
    const isDenied = error instanceof Error && error.name === 'NotAllowedError';
    return isDenied ? 'denied' : 'granted';
  }
}

export const camera: CameraService = {
  getPermission,
  requestPermission,
  openSystemSettings: async () =>
    console.info("Allow the camera in the browser's site settings."),
  CameraView: WebcamView,
};
