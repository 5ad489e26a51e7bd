import {findForbiddenModules} from './findForbiddenModules';

const PROJECT_ROOT = '/home/dev/palascope';

it.each([
  'dev/fakeBilling.ts',
  'samples/forehand-weak.mp4',
  'node_modules/react-native-web/dist/index.js',
])('reports %s', path => {
  const modulePaths = [`${PROJECT_ROOT}/${path}`];

  expect(findForbiddenModules(modulePaths, PROJECT_ROOT)).toEqual([path]);
});

it.each([
  'src/scenes/home/index.tsx',
  'node_modules/react-native/index.js',
  'node_modules/library/dev/index.js',
])('allows %s', path => {
  const modulePaths = [`${PROJECT_ROOT}/${path}`];

  expect(findForbiddenModules(modulePaths, PROJECT_ROOT)).toEqual([]);
});
