import type {AssetId} from 'services/assetResolver';
import type {ModelName} from 'services/modelRuntime';

export const MODEL_ASSETS: Record<ModelName, AssetId> = {
  detector: require('@mediapipe/pose/pose_solution_packed_assets.data'),
  poseLite: require('@mediapipe/pose/pose_landmark_lite.tflite'),
  poseFull: require('@mediapipe/pose/pose_landmark_full.tflite'),
  racket: require('./racket.tflite'),
};
