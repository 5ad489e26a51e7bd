import {screen} from '@testing-library/react-native';

import type {FakeBillingOptions} from '../../../../dev/fakeBilling';
import {createFakeServices} from '../../../../dev/fakeServices';
import {openRecordingGuide} from '../../../../dev/testing/interactions';
import {renderApp} from '../../../../dev/testing/renderApp';

jest.useFakeTimers();

async function renderWithPurchase(
  ownedProduct: FakeBillingOptions['ownedProduct'],
) {
  const services = createFakeServices();
  services.billing.setOptions({ownedProduct});
  await renderApp({services, state: {quota: {freeOwnUsed: 2}}});
}

it.each([
  [0, '2 free left'],
  [1, '1 free left'],
  [2, '0 free left'],
])('after %i own analyses reads "%s"', async (freeOwnUsed, name) => {
  await renderApp({state: {quota: {freeOwnUsed}}});

  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

it('reads "Pro" for a subscriber and is not a button', async () => {
  await renderWithPurchase('yearly');

  expect(screen.getByText('Pro')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Pro'})).toBeNull();
});

it('shows a legacy buyer no badge', async () => {
  await renderWithPurchase('legacy');
  expect(screen.queryByText(/free left|^Pro$/)).toBeNull();
});

it('shows a legacy buyer no Paywall', async () => {
  await renderWithPurchase('legacy');

  await openRecordingGuide();

  expect(screen.getByRole('button', {name: 'Record'})).toBeOnTheScreen();
});
