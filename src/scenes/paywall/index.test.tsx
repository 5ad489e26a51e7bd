import {act, screen} from '@testing-library/react-native';

import type {FakeBillingOptions} from '../../../dev/fakeBilling';
import {createFakeServices} from '../../../dev/fakeServices';
import {
  advanceTime,
  pressButton,
  selectRadio,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

jest.useFakeTimers();

async function openPaywall(options: Partial<FakeBillingOptions> = {}) {
  const services = createFakeServices();
  services.billing.setOptions(options);
  services.network.setOnline(options.outcome !== 'offline');
  await renderApp({services, state: {quota: {freeOwnUsed: 2}}});
  await pressButton('0 free left');
  return services;
}

function getButton(name: string) {
  return screen.getByRole('button', {name});
}

describe('plans', () => {
  it('disables buying while the prices load', async () => {
    await openPaywall({delayMs: 1500});

    expect(screen.getByText('Loading prices…')).toBeOnTheScreen();
    expect(getButton('Subscribe')).toBeDisabled();
  });

  it('preselects the yearly plan with its trial terms', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', {name: /Yearly/})).toBeChecked();
    expect(
      screen.getByText('Free for 7 days, then €39.99 per year.'),
    ).toBeOnTheScreen();
    expect(getButton('Start free trial')).toBeEnabled();
  });

  it('mentions no trial to an account that is not eligible', async () => {
    await openPaywall({isTrialEligible: false});

    expect(screen.queryByText(/trial/)).toBeNull();
    expect(getButton('Subscribe')).toBeEnabled();
  });

  it('shows the terms of the selected plan', async () => {
    await openPaywall();

    await selectRadio(/Monthly/);

    expect(
      screen.getByText('€7.99 per month, starting today.'),
    ).toBeOnTheScreen();
  });
});

describe('buying', () => {
  it('buys the selected plan and closes', async () => {
    const {billing} = await openPaywall();

    await selectRadio(/Monthly/);
    await pressButton('Subscribe');

    expect((await billing.refresh()).plan).toBe('monthly');
    expect(screen.getByText(/Palascope Pro is active/)).toBeOnTheScreen();
    expect(screen.queryByText('Unlimited analyses')).toBeNull();
  });

  it('disables the plans and Restore during a purchase', async () => {
    const {billing} = await openPaywall();
    billing.setOptions({delayMs: 1500});

    await pressButton('Start free trial');

    expect(getButton('Start free trial')).toBeBusy();
    expect(getButton('Restore')).toBeDisabled();
    expect(screen.getByRole('radio', {name: /Monthly/})).toBeDisabled();
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['refused', 'The store declined the purchase'],
  ] as const)(
    'explains a %s purchase and allows another',
    async (outcome, message) => {
      await openPaywall({outcome});

      await pressButton('Start free trial');

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(getButton('Start free trial')).toBeEnabled();
    },
  );

  it('prevents a second purchase while one is pending', async () => {
    await openPaywall({outcome: 'pending'});

    await pressButton('Start free trial');

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    expect(getButton('Start free trial')).toBeDisabled();
  });

  it('grants Pro when a pending purchase is approved after the Paywall has closed', async () => {
    const {billing} = await openPaywall({outcome: 'pending'});
    await pressButton('Start free trial');
    await pressButton('Close');

    await act(async () => billing.emitPurchaseUpdate('yearly'));

    expect(screen.getByText('Pro')).toBeOnTheScreen();
  });

  it('grants Pro when the purchase completes after the Paywall has closed', async () => {
    const {billing} = await openPaywall();
    billing.setOptions({delayMs: 1500});
    await pressButton('Start free trial');
    await pressButton('Close');

    await advanceTime(1500);

    expect(screen.getByText('Pro')).toBeOnTheScreen();
  });

  it('grants Pro when the purchase completes after the timeout', async () => {
    const {billing} = await openPaywall();
    billing.setOptions({delayMs: 16_000});
    await pressButton('Start free trial');

    await advanceTime(15_000);
    expect(screen.getByText('Connect to buy or restore')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.getByText('Pro')).toBeOnTheScreen();
  });
});

describe('connection', () => {
  it('disables buying and restoring while offline', async () => {
    await openPaywall({outcome: 'offline'});

    expect(screen.getByText('Connect to buy or restore')).toBeOnTheScreen();
    expect(getButton('Subscribe')).toBeDisabled();
    expect(getButton('Restore')).toBeDisabled();
  });

  it('disables buying when the connection drops', async () => {
    const {network} = await openPaywall();

    act(() => network.setOnline(false));

    expect(getButton('Start free trial')).toBeDisabled();
  });

  it('loads the prices when the connection returns', async () => {
    const {billing, network} = await openPaywall({outcome: 'offline'});
    billing.setOptions({outcome: 'success'});

    await act(async () => network.setOnline(true));

    expect(getButton('Start free trial')).toBeEnabled();
  });

  it('behaves as offline when the prices take 15 s', async () => {
    await openPaywall({outcome: 'timeout'});

    await advanceTime(15_000);

    expect(screen.getByText('Connect to buy or restore')).toBeOnTheScreen();
    expect(getButton('Restore')).toBeDisabled();
  });

  it('loads the prices on a retry after a timeout', async () => {
    const {billing} = await openPaywall({outcome: 'timeout'});
    await advanceTime(15_000);
    billing.setOptions({outcome: 'success'});

    await pressButton('Retry');

    expect(getButton('Start free trial')).toBeEnabled();
  });
});

describe('restoring', () => {
  it('closes with Pro when the account has a subscription', async () => {
    const {billing} = await openPaywall();
    billing.setOptions({ownedProduct: 'yearly'});

    await pressButton('Restore');

    expect(screen.getByText('Pro')).toBeOnTheScreen();
  });

  it('reports that there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});

it.each([
  ['Terms', 'Payment and renewal'],
  ['Privacy', 'Clips stay on this phone'],
])('opens the %s page while offline', async (link, heading) => {
  await openPaywall({outcome: 'offline'});

  await pressButton(link);

  expect(screen.getByRole('heading', {name: heading})).toBeOnTheScreen();
});
