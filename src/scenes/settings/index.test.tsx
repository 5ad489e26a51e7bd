import {screen} from '@testing-library/react-native';

import {buildAnalysis} from '../../../dev/testing/builders';
import {pressButton, selectRadio} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {version} from '../../../package.json';

async function openSettings() {
  const {services} = await renderApp({
    state: {quota: {freeOwnUsed: 1}},
    analyses: [buildAnalysis({score: 62})],
  });
  await pressButton('Settings');
  return services;
}

it('changes the language without leaving the screen', async () => {
  await openSettings();

  await selectRadio('Español');

  expect(screen.getByRole('heading', {name: 'Ajustes'})).toBeOnTheScreen();
});

it('clears the analyses and the quota after confirmation', async () => {
  await openSettings();

  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await screen.findByText('All clips and scores were deleted.');
  await pressButton('Back');

  expect(screen.getAllByText('Not analysed yet')).toHaveLength(7);
  expect(screen.getByText('2 free left')).toBeOnTheScreen();
});

it('deletes nothing when the confirmation is cancelled', async () => {
  await openSettings();

  await pressButton('Delete all data');
  await pressButton('Cancel');
  await pressButton('Back');

  expect(
    screen.getByRole('button', {name: 'Forehand, best 62'}),
  ).toBeOnTheScreen();
});

it('reports a failed deletion', async () => {
  const {keyValueStorage} = await openSettings();
  jest.spyOn(keyValueStorage, 'removeMany').mockRejectedValue(new Error('EIO'));

  await pressButton('Delete all data');
  await pressButton('Delete everything');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /^Not everything could be deleted/,
  );
});

it('shows the version of package.json', async () => {
  await openSettings();

  expect(screen.getByText(`Palascope ${version}`)).toBeOnTheScreen();
});
