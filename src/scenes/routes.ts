import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {StrokeId} from 'features/strokes';

export type RootStackParamList = {
  Onboarding: undefined;
  Home: undefined;
  StrokePicker: undefined;
  RecordingGuide: {strokeId: StrokeId};
  Camera: {strokeId: StrokeId};
  Analysing: {analysisId: string};
  Result: {analysisId: string};
  FrameReview: {analysisId: string; isSplit: boolean};
  StrokeHistory: {strokeId: StrokeId};
  Paywall: undefined;
  Legal: {page: 'terms' | 'privacy'};
  Settings: undefined;
  About: undefined;
};

export type SceneProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

type SceneNavigation = NativeStackNavigationProp<RootStackParamList>;

export function useSceneNavigation(): SceneNavigation {
  return useNavigation<SceneNavigation>();
}
