import {Linking} from 'react-native';
import {VisionCamera, type PermissionStatus} from 'react-native-vision-camera';

import type {CameraPermission, CameraService} from 'services/camera';

import {CameraView} from './CameraView';

const PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export const camera: CameraService = {
  getPermission: async () => PERMISSIONS[VisionCamera.cameraPermissionStatus],

  async requestPermission() {
    const isGranted = await VisionCamera.requestCameraPermission();
    return isGranted ? 'granted' : 'denied';
  },

  openSystemSettings: () => Linking.openSettings(),
  CameraView,
};
