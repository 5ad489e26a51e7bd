import {convertPathToUri, convertUriToPath} from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));

const PATHS_AND_URIS = [
  ['/tmp/clip.mp4', 'file:///tmp/clip.mp4'],
  ['/tmp/mi víbora.mov', 'file:///tmp/mi%20v%C3%ADbora.mov'],
  ['/tmp/100% #1?.mov', 'file:///tmp/100%25%20%231%3F.mov'],
];

it.each(PATHS_AND_URIS)('encodes the path %s as %s', (path, uri) => {
  expect(convertPathToUri(path)).toBe(uri);
});

it.each(PATHS_AND_URIS)('decodes the path %s from %s', (path, uri) => {
  expect(convertUriToPath(uri)).toBe(path);
});
