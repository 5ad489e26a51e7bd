import {exists, mkdir, readDir, unlink} from '@dr.pogodin/react-native-fs';

import {fileStore} from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/My App/Documents',
  TemporaryDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it.each([
  ['createDirectory', () => fileStore.createDirectory('analyses/1')],
  ['writeText', () => fileStore.writeText('track.json', '{}')],
  ['moveTemporaryFile', () => fileStore.moveTemporaryFile('/cache/a', 'b')],
])('excludes the root directory from backups on %s', async (_name, write) => {
  await write();

  expect(mkdir).toHaveBeenNthCalledWith(1, '/My App/Documents/store', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('resolves an existing file to a percent-encoded URI', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  expect(await fileStore.resolveUri('analyses/1/clip.mp4')).toBe(
    'file:///My%20App/Documents/store/analyses/1/clip.mp4',
  );
});

describe('with a missing path', () => {
  beforeEach(() => jest.mocked(exists).mockResolvedValue(false));

  it('resolves no URI', async () => {
    expect(await fileStore.resolveUri('analyses/1/clip.mp4')).toBeNull();
  });

  it('lists no entries', async () => {
    expect(await fileStore.listDirectory('analyses')).toEqual([]);
  });

  it('removes it without an error', async () => {
    jest.mocked(unlink).mockRejectedValue(new Error('File does not exist'));

    await expect(fileStore.removePath('analyses/1')).resolves.toBeUndefined();
  });
});

it('clears temporary files but not the cache directories beside them', async () => {
  jest.mocked(exists).mockResolvedValue(true);
  jest.mocked(readDir).mockResolvedValue([
    {path: '/cache/recording-1.mp4', isFile: () => true},
    {path: '/cache/image_cache', isFile: () => false},
  ]);

  await fileStore.clearTemporaryFiles();

  expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/recording-1.mp4']]);
});
