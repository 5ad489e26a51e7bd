import AsyncStorage from '@react-native-async-storage/async-storage';

import type {Services} from 'services';

import {createFakeBilling} from '../fakeBilling';
import {assetResolver} from './assetResolver';
import {camera} from './camera';
import {clipDecoder} from './clipDecoder';
import {clipPicker} from './clipPicker';
import {fileStore} from './fileStore';
import {imageEncoder} from './imageEncoder';
import {modelRuntime} from './modelRuntime';
import {network} from './network';

export function createBrowserServices(): Services {
  return {
    assetResolver,
    billing: createFakeBilling(),
    camera,
    clipDecoder,
    clipPicker,
    fileStore,
    haptics: {playEffect: () => {}},
    imageEncoder,
    keyValueStorage: AsyncStorage,
    modelRuntime,
    network,
    wakeLock: {acquireLock: () => () => {}},
  };
}
