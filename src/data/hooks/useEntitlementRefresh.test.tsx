import {screen} from '@testing-library/react-native';

import {emitAppState} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

jest.useFakeTimers();

it('finds a purchase made elsewhere on return to the foreground', async () => {
  const {services} = await renderApp();
  await emitAppState('background');
  services.billing.setOptions({ownedProduct: 'monthly'});

  await emitAppState('active');

  expect(screen.getByText('Pro')).toBeOnTheScreen();
});

it('does not refresh when a system alert closes', async () => {
  const {services} = await renderApp();
  const refresh = jest.spyOn(services.billing, 'refresh');

  await emitAppState('inactive');
  await emitAppState('active');

  expect(refresh).not.toHaveBeenCalled();
});
