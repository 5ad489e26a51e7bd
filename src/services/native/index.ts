import type {Services} from 'services';

import {assetResolver} from './assetResolver';
import {createNativeBilling} from './billing';
import {camera} from './camera';
import {clipDecoder} from './clipDecoder';
import {clipPicker} from './clipPicker';
import {fileStore} from './fileStore';
import {haptics} from './haptics';
import {imageEncoder} from './imageEncoder';
import {createKeyValueStorage} from './keyValueStorage';
import {modelRuntime} from './modelRuntime';
import {createNetwork} from './network';
import {createNativeWakeLock} from './wakeLock';

export function createNativeServices(): Services {
  return {
    assetResolver,
    billing: createNativeBilling(),
    camera,
    clipDecoder,
    clipPicker,
    fileStore,
    haptics,
    imageEncoder,
    keyValueStorage: createKeyValueStorage(),
    modelRuntime,
    network: createNetwork(),
    wakeLock: createNativeWakeLock(),
  };
}
