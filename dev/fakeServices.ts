import type {Services} from 'services';
import type {HapticEffect, Haptics} from 'services/haptics';
import type {WakeLockService} from 'services/wakeLock';

import {createFakeBilling, type FakeBilling} from './fakeBilling';
import {createFakeCamera, type FakeCamera} from './fakeCamera';
import {createFakeClipPicker, type FakeClipPicker} from './fakeClipPicker';
import {
  createFakeFileStore,
  createFakeImageEncoder,
  type FakeFileStore,
} from './fakeFileStore';
import {
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from './fakeKeyValueStorage';
import {createFakeNetwork, type FakeNetwork} from './fakeNetwork';

interface FakeWakeLock extends WakeLockService {
  lockCount: number;
}

export interface FakeServices extends Services {
  billing: FakeBilling;
  camera: FakeCamera;
  clipPicker: FakeClipPicker;
  fileStore: FakeFileStore;
  haptics: Haptics & {playedEffects: HapticEffect[]};
  keyValueStorage: FakeKeyValueStorage;
  network: FakeNetwork;
  wakeLock: FakeWakeLock;
}

function createFakeWakeLock(): FakeWakeLock {
  const wakeLock: FakeWakeLock = {
    lockCount: 0,
    acquireLock() {
      wakeLock.lockCount += 1;
      return () => {
        wakeLock.lockCount -= 1;
      };
    },
  };
  return wakeLock;
}

async function rejectPipelineCall(): Promise<never> {
  throw new Error('fake services cannot decode or infer; mock analyzeClip');
}

/** In-memory services for tests and benchmarks. */
export function createFakeServices(): FakeServices {
  const fileStore = createFakeFileStore();
  const playedEffects: HapticEffect[] = [];
  return {
    assetResolver: {
      getVideoUri: asset => asset,
      resolveFilePath: async () => '/bundle/reference.mp4',
    },
    billing: createFakeBilling({delayMs: 0}),
    camera: createFakeCamera(fileStore),
    clipDecoder: {openClip: rejectPipelineCall},
    clipPicker: createFakeClipPicker(fileStore),
    fileStore,
    haptics: {playedEffects, playEffect: effect => playedEffects.push(effect)},
    imageEncoder: createFakeImageEncoder(fileStore),
    keyValueStorage: createFakeKeyValueStorage(),
    modelRuntime: {loadModel: async () => ({run: rejectPipelineCall})},
    network: createFakeNetwork(),
    wakeLock: createFakeWakeLock(),
  };
}
