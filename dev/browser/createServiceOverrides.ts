import AsyncStorage from '@react-native-async-storage/async-storage';
import {useEffect} from 'react';

import type {Services} from 'services';
import type {CameraService, CameraViewProps} from 'services/camera';

import {createFakeBilling} from '../fakeBilling';
import {camera} from './camera';
import {fileStore} from './fileStore';
import type {PreviewOptions} from './previewOptions';

type OverridesByValue<Option extends 'billing' | 'camera' | 'storage'> = Record<
  NonNullable<PreviewOptions[Option]>,
  Partial<Services>
>;

const BILLING_OVERRIDES: OverridesByValue<'billing'> = {
  pro: {billing: createFakeBilling({ownedProduct: 'yearly'})},
  legacy: {billing: createFakeBilling({ownedProduct: 'legacy'})},
  'no-trial': {billing: createFakeBilling({isTrialEligible: false})},
  timeout: {billing: createFakeBilling({outcome: 'timeout'})},
  refused: {billing: createFakeBilling({outcome: 'refused'})},
  cancelled: {billing: createFakeBilling({outcome: 'cancelled'})},
  pending: {billing: createFakeBilling({outcome: 'pending'})},
  offline: {
    billing: createFakeBilling({outcome: 'offline'}),
    network: {
      subscribeToConnection(listener) {
        listener(false);
        return () => {};
      },
    },
  },
};

function UnavailableCameraView({onUnavailable}: CameraViewProps): null {
  useEffect(() => onUnavailable(), [onUnavailable]);
  return null;
}

function CrashingCameraView(): never {
  throw new Error('Rendering failed because of camera=crash');
}

function overrideCamera(overrides: Partial<CameraService>): Partial<Services> {
  return {camera: {...camera, ...overrides}};
}

const CAMERA_OVERRIDES: OverridesByValue<'camera'> = {
  asking: overrideCamera({
    getPermission: async () => 'undetermined',
    requestPermission: () => new Promise(() => {}),
  }),
  denied: overrideCamera({getPermission: async () => 'denied'}),
  unavailable: overrideCamera({
    getPermission: async () => 'granted',
    CameraView: UnavailableCameraView,
  }),
  crash: overrideCamera({
    getPermission: async () => 'granted',
    CameraView: CrashingCameraView,
  }),
};

const STORAGE_OVERRIDES: OverridesByValue<'storage'> = {
  full: {fileStore: {...fileStore, getFreeBytes: async () => 0}},
  unwritable: {
    fileStore: {
      ...fileStore,
      createDirectory: path =>
        Promise.reject(new Error(`Cannot create directory ${path}`)),
    },
  },
  unreadable: {
    keyValueStorage: {
      ...AsyncStorage,
      getItem: key => Promise.reject(new Error(`Cannot read key ${key}`)),
    },
  },
};

/** Returns the services that put the app in the states that `options` name. */
export function createServiceOverrides(
  options: PreviewOptions,
): Partial<Services> {
  return {
    ...(options.billing && BILLING_OVERRIDES[options.billing]),
    ...(options.camera && CAMERA_OVERRIDES[options.camera]),
    ...(options.storage && STORAGE_OVERRIDES[options.storage]),
  };
}
