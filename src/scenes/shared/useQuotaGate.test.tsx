import {act, screen} from '@testing-library/react-native';

import {analyzeClip} from 'features/analysis';
import {createSubscriptionEntitlement, DAY_MS} from 'features/subscription';

import {createFakeServices} from '../../../dev/fakeServices';
import {buildAnalysis, buildDoneOutcome} from '../../../dev/testing/builders';
import {
  advanceTime,
  openRecordingGuide,
  pressButton,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

jest.mock('features/analysis/analyzeClip');
jest.useFakeTimers();

async function openStrokePicker(freeOwnUsed: number) {
  const {services} = await renderApp({state: {quota: {freeOwnUsed}}});
  await pressButton('New analysis');
  return services;
}

/** The quota is used up, the store is offline and the cached subscription expired 2 days ago. */
async function openGuideDuringGracePeriod() {
  const services = createFakeServices();
  services.billing.setOptions({outcome: 'offline'});
  const expiresAtMs = Date.now() - 2 * DAY_MS;
  const entitlement = createSubscriptionEntitlement(
    'monthly',
    expiresAtMs,
    expiresAtMs,
  );
  await renderApp({services, state: {entitlement, quota: {freeOwnUsed: 2}}});
  await openRecordingGuide();
  return services;
}

function queryPaywallTitle() {
  return screen.queryByRole('heading', {name: 'Unlimited analyses'});
}

function queryRecordButton() {
  return screen.queryByRole('button', {name: 'Record'});
}

it('continues while a free analysis remains', async () => {
  await openStrokePicker(1);

  await pressButton('Film my stroke');

  expect(queryRecordButton()).toBeOnTheScreen();
});

it('opens the Paywall after two own analyses', async () => {
  await openStrokePicker(2);

  await pressButton('Film my stroke');

  expect(queryPaywallTitle()).toBeOnTheScreen();
});

it('continues to the recording guide after a purchase', async () => {
  await openStrokePicker(2);
  await pressButton('Film my stroke');

  await pressButton('Start free trial');

  expect(queryRecordButton()).toBeOnTheScreen();
});

it('discards the action when the Paywall is closed', async () => {
  const {billing} = await openStrokePicker(2);
  await pressButton('Film my stroke');

  await pressButton('Close');
  await act(async () => billing.emitPurchaseUpdate('yearly'));

  expect(screen.getByText('Pick a stroke')).toBeOnTheScreen();
});

it('finds a legacy purchase before it would open the Paywall', async () => {
  const {billing} = await openStrokePicker(2);
  billing.setOptions({ownedProduct: 'legacy'});
  jest.spyOn(billing, 'getPlans');

  await pressButton('Film my stroke');

  expect(queryRecordButton()).toBeOnTheScreen();
  expect(billing.getPlans).not.toHaveBeenCalled();
});

it('waits 3 s for an unresponsive store before it opens the Paywall', async () => {
  const {billing} = await openStrokePicker(2);
  billing.setOptions({outcome: 'timeout'});

  await pressButton('Film my stroke');
  expect(queryPaywallTitle()).toBeNull();
  await advanceTime(3000);
  expect(queryPaywallTitle()).toBeOnTheScreen();
});

it('opens no Paywall when the player leaves during the check', async () => {
  const {billing} = await openStrokePicker(2);
  billing.setOptions({delayMs: 1500});
  await pressButton('Film my stroke');

  await pressButton('Back');
  await advanceTime(1500);

  expect(queryPaywallTitle()).toBeNull();
});

it('continues offline during the grace period', async () => {
  await openGuideDuringGracePeriod();

  expect(queryRecordButton()).toBeOnTheScreen();
});

it('opens the Paywall when the grace period ends while the app is open', async () => {
  await openGuideDuringGracePeriod();
  jest.setSystemTime(Date.now() + 2 * DAY_MS);

  await pressButton('Record');

  expect(queryPaywallTitle()).toBeOnTheScreen();
});

it('continues an import after a purchase', async () => {
  const {billing, clipPicker} = await openGuideDuringGracePeriod();
  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  jest.spyOn(clipPicker, 'pickClip').mockResolvedValue(null);
  billing.setOptions({outcome: 'success'});
  await pressButton('Import');

  await pressButton('Start free trial');

  expect(clipPicker.pickClip).toHaveBeenCalledTimes(1);
});

it('continues an interrupted analysis after a purchase', async () => {
  jest.mocked(analyzeClip).mockResolvedValue(buildDoneOutcome({score: 62}));
  const pendingAnalysis = {...buildAnalysis(), failure: null, attemptCount: 1};
  await renderApp({state: {pendingAnalysis, quota: {freeOwnUsed: 2}}});
  await pressButton('Continue with Pro');

  await pressButton('Start free trial');

  expect(await screen.findByLabelText('Score 62 of 100')).toBeOnTheScreen();
});
