import {NavigationContainer, type InitialState} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {selectPendingAnalysis, selectSettings, useAppSelector} from 'data';
import {navigationTheme} from 'theme/libraryThemes';

import {AboutScene} from './about';
import {AnalysingScene} from './analysing';
import {CameraScene} from './camera';
import {FrameReviewScene} from './frame-review';
import {HomeScene} from './home';
import {LegalScene} from './legal';
import {OnboardingScene} from './onboarding';
import {PaywallScene} from './paywall';
import {RecordingGuideScene} from './recording-guide';
import {ResultScene} from './result';
import type {RootStackParamList} from './routes';
import {SettingsScene} from './settings';
import {StrokeHistoryScene} from './stroke-history';
import {StrokePickerScene} from './stroke-picker';

const PAYWALL_FADE_DURATION_MS = 220;

const Stack = createNativeStackNavigator<RootStackParamList>();

/** An analysis that the last launch left unfinished opens on top of Home. */
function createInitialState(analysisId?: string): InitialState | undefined {
  return analysisId
    ? {routes: [{name: 'Home'}, {name: 'Analysing', params: {analysisId}}]}
    : undefined;
}

interface Props {
  /** Pass false to start on Home even when an analysis is pending. */
  shouldRestoreAnalysis: boolean;
}

export function SceneNavigator({shouldRestoreAnalysis}: Props): ReactElement {
  const isOnboarded = useAppSelector(state => selectSettings(state).onboarded);
  const pendingAnalysisId = useAppSelector(state =>
    shouldRestoreAnalysis ? selectPendingAnalysis(state)?.id : undefined,
  );
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={createInitialState(pendingAnalysisId)}>
      <Stack.Navigator screenOptions={{headerShown: false, animation}}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeScene} />
            <Stack.Screen name="StrokePicker" component={StrokePickerScene} />
            <Stack.Screen
              name="RecordingGuide"
              component={RecordingGuideScene}
            />
            <Stack.Screen name="Camera" component={CameraScene} />
            <Stack.Screen
              name="Analysing"
              component={AnalysingScene}
              options={{gestureEnabled: false}}
            />
            <Stack.Screen name="Result" component={ResultScene} />
            {/* iOS would take a drag of the scrubber for a swipe back. */}
            <Stack.Screen
              name="FrameReview"
              component={FrameReviewScene}
              options={{fullScreenGestureEnabled: false}}
            />
            <Stack.Screen name="StrokeHistory" component={StrokeHistoryScene} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScene}
              options={{
                animation: 'fade',
                animationDuration: PAYWALL_FADE_DURATION_MS,
              }}
            />
            <Stack.Screen name="Legal" component={LegalScene} />
            <Stack.Screen name="Settings" component={SettingsScene} />
            <Stack.Screen name="About" component={AboutScene} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScene} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
