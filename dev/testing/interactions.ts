import {jest} from '@jest/globals';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import {getLocales} from 'react-native-localize';

async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  const element = await screen.findByRole(role, {name});
  await act(async () => {
    fireEvent.press(element);
  });
}

/** Presses the button and flushes the updates that follow from it. */
export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

export function selectRadio(name: string | RegExp): Promise<void> {
  return pressByRole('radio', name);
}

/** Requires Jest's fake timers. */
export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Navigates from Home, in English. */
export async function openRecordingGuide(
  strokeName = 'Forehand',
): Promise<void> {
  await pressButton('New analysis');
  await selectRadio(strokeName);
  await pressButton('Film my stroke');
}

/** Calls the `AppState` listeners that are still subscribed. */
export async function emitAppState(status: AppStateStatus): Promise<void> {
  const {calls, results} = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter((_, index) => {
    const result = results[index];
    return (
      result.type === 'return' &&
      jest.mocked(result.value.remove).mock.calls.length === 0
    );
  });
  await act(async () =>
    subscribedCalls.forEach(([, listener]) => listener(status)),
  );
}

/** `languageTags` are in order of preference, such as `de-DE`. */
export function setDeviceLocales(languageTags: string[]): void {
  const locales = languageTags.map(languageTag => {
    const [languageCode, countryCode] = languageTag.split('-');
    return {languageTag, languageCode, countryCode, isRTL: false};
  });
  jest.mocked(getLocales).mockReturnValue(locales);
}

/** Navigates from Home to the Result of a stored forehand, in English. */
export async function openResult(score: number): Promise<void> {
  await pressButton(/^Forehand,/);
  await pressButton(new RegExp(`^Score ${score},`));
}
