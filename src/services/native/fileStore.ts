import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  readdir,
  readFile,
  TemporaryDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type {FileStore} from 'services/fileStore';

import {convertPathToUri, removeIfExists} from './files';

const ROOT_DIRECTORY = `${DocumentDirectoryPath}/store`;

function getAbsolutePath(path: string): string {
  return `${ROOT_DIRECTORY}/${path}`;
}

/** On iOS the attribute covers the whole tree. Android's exclusion is in the manifest. */
function createRootDirectory(): Promise<void> {
  return mkdir(ROOT_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
}

export const fileStore: FileStore = {
  getAbsolutePath,

  async resolveUri(path) {
    const absolutePath = getAbsolutePath(path);
    return (await exists(absolutePath)) ? convertPathToUri(absolutePath) : null;
  },

  async getFreeBytes() {
    const {freeSpace} = await getFSInfo();
    return freeSpace;
  },

  async createDirectory(path) {
    await createRootDirectory();
    await mkdir(getAbsolutePath(path));
  },

  async listDirectory(path) {
    const absolutePath = getAbsolutePath(path);
    return (await exists(absolutePath)) ? readdir(absolutePath) : [];
  },

  readText: path => readFile(getAbsolutePath(path), 'utf8'),

  async writeText(path, text) {
    await createRootDirectory();
    await writeFile(getAbsolutePath(path), text, 'utf8');
  },

  removePath: path => removeIfExists(getAbsolutePath(path)),

  async moveTemporaryFile(absolutePath, path) {
    await createRootDirectory();
    await moveFile(absolutePath, getAbsolutePath(path));
  },

  // The picker and the camera write to the top level. On Android this is the
  // cache directory, whose subdirectories are in use by other libraries.
  async clearTemporaryFiles() {
    const entries = await readDir(TemporaryDirectoryPath);
    const files = entries.filter(entry => entry.isFile());
    await Promise.all(files.map(file => removeIfExists(file.path)));
  },
};
