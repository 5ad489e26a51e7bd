import {screen} from '@testing-library/react-native';

import {pressButton, selectRadio} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

it('preselects the right arm on a fresh install', async () => {
  await renderApp({state: null});

  expect(screen.getByRole('radio', {name: 'Right'})).toBeChecked();
});

it('saves the selected racket arm', async () => {
  await renderApp({state: null});

  await selectRadio('Left');
  await pressButton('Get started');
  await pressButton('Settings');

  expect(screen.getByRole('radio', {name: 'Left'})).toBeChecked();
});

it('is skipped for an onboarded player', async () => {
  await renderApp({state: {settings: {onboarded: true}}});

  expect(screen.queryByText('Get started')).toBeNull();
});
