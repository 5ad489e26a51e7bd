import {screen} from '@testing-library/react-native';

import type {FakeBillingOptions} from '../../../dev/fakeBilling';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

jest.useFakeTimers();

it.each<[Partial<FakeBillingOptions>, RegExp]>([
  [{ownedProduct: 'yearly'}, /^Palascope Pro is active/],
  [{ownedProduct: 'legacy'}, /you have full access/],
  [{ownedProduct: null}, /^Nothing to restore/],
  [{outcome: 'offline'}, /^Connect to buy or restore/],
])(
  'reports a restore from Settings with %j as %s',
  async (options, message) => {
    const {services} = await renderApp();
    services.billing.setOptions(options);
    await pressButton('Settings');

    await pressButton('Restore purchases');

    expect(screen.getByText(message)).toBeOnTheScreen();
  },
);
