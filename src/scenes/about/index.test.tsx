import {screen} from '@testing-library/react-native';

import licenses from 'assets/licenses.json';

import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {dependencies} from '../../../package.json';

async function openAbout() {
  await renderApp();
  await pressButton('Settings');
  await pressButton('About');
}

it('states the scope of the app', async () => {
  await openAbout();

  expect(
    screen.getByText(
      /not a match tracker, does not count shots and does not replace a coach/,
    ),
  ).toBeOnTheScreen();
});

it('expands a licence to its components and text', async () => {
  await openAbout();

  await pressButton('SIL Open Font License 1.1');

  expect(screen.getByText('Nunito')).toBeOnTheScreen();
  expect(screen.getByText(/^PREAMBLE/)).toBeOnTheScreen();
});

it('credits every third-party dependency', () => {
  const creditedNames = licenses.flatMap(({components}) =>
    components.map(({name}) => name),
  );
  const uncreditedNames = Object.keys(dependencies).filter(
    name => !creditedNames.includes(name),
  );

  expect(uncreditedNames).toEqual(['palascope-native']);
});
