import {screen} from '@testing-library/react-native';

import {analyzeClip} from 'features/analysis/analyzeClip';
import {de} from 'i18n/de';

import {buildDoneOutcome} from '../../../dev/testing/builders';
import {
  emitAppState,
  pressButton,
  setDeviceLocales,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

jest.mock('features/analysis/analyzeClip');

it('shows the screens from Onboarding to Result in German on a German device', async () => {
  setDeviceLocales(['de-DE']);
  jest.mocked(analyzeClip).mockResolvedValue(
    buildDoneOutcome({
      worksCriterionId: 'preparation_torso_rotation',
      fixCriterionId: 'contact_knee_angle',
    }),
  );
  const feedback = de.feedback.criteria.forehand;
  await renderApp({state: null});

  await pressButton('Los geht’s');
  await pressButton('Neue Analyse');
  await pressButton('Meinen Schlag filmen');
  await pressButton('Import');

  expect(
    await screen.findByText(feedback.contact_knee_angle.too_high.instruction),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(feedback.preparation_torso_rotation.praise),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Fertig'})).toBeOnTheScreen();
});

it.each([
  [['es-MX'], 'Nuevo análisis'],
  [['fr-CH', 'de-CH'], 'Neue Analyse'],
  [['sv-SE'], 'New analysis'],
])(
  'selects the first supported language of %j',
  async (deviceLocales, expectedLabel) => {
    setDeviceLocales(deviceLocales);
    await renderApp();

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  },
);

it('prefers the stored language to the device language', async () => {
  setDeviceLocales(['de-DE']);
  await renderApp({state: {settings: {language: 'es'}}});

  expect(screen.getByText('Nuevo análisis')).toBeOnTheScreen();
});

it('follows a device language that changed in the background', async () => {
  setDeviceLocales(['en-GB']);
  await renderApp();

  setDeviceLocales(['de-DE']);
  await emitAppState('active');

  expect(screen.getByText('Neue Analyse')).toBeOnTheScreen();
});
