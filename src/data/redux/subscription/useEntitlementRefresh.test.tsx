import {act, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import {renderApp} from '../../../../dev/testing/renderApp';

jest.useFakeTimers();

function emitAppState(state: AppStateStatus) {
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(state)));
}

it('finds a purchase made elsewhere on return to the foreground', async () => {
  const {services} = await renderApp();
  await emitAppState('background');
  services.billing.setOptions({ownedProduct: 'monthly'});

  await emitAppState('active');

  expect(screen.getByText('Pro')).toBeOnTheScreen();
});
