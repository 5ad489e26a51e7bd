import type {AssetResolver} from './assetResolver';
import type {BillingService} from './billing';
import type {CameraService} from './camera';
import type {ClipDecoder} from './clipDecoder';
import type {ClipPicker} from './clipPicker';
import type {FileStore} from './fileStore';
import type {Haptics} from './haptics';
import type {ImageEncoder} from './imageEncoder';
import type {KeyValueStorage} from './keyValueStorage';
import type {ModelRuntime} from './modelRuntime';
import type {Network} from './network';
import type {WakeLockService} from './wakeLock';

/** Everything that the app needs from its platform. The entry point hands it in. */
export interface Services {
  assetResolver: AssetResolver;
  billing: BillingService;
  camera: CameraService;
  clipDecoder: ClipDecoder;
  clipPicker: ClipPicker;
  fileStore: FileStore;
  haptics: Haptics;
  imageEncoder: ImageEncoder;
  keyValueStorage: KeyValueStorage;
  modelRuntime: ModelRuntime;
  network: Network;
  wakeLock: WakeLockService;
}
