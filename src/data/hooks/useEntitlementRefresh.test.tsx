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
