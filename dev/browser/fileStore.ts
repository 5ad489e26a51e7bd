import type {TemporaryClip} from 'services/clipPicker';
import type {FileStore} from 'services/fileStore';

import {
  ignoreNotFound,
  openDirectory,
  readFile,
  removeEntry,
  writeFile,
} from './opfs';

const PRIVATE_DIRECTORY = '/private';
const TEMPORARY_DIRECTORY = '/temporary';

/** A file keeps its URI, as on a phone, so that images and videos do not reload. */
const objectUrlCache = new Map<string, string>();

function getAbsolutePath(path: string): string {
  return `${PRIVATE_DIRECTORY}/${path}`;
}

function getObjectUrl(path: string, file: File): string {
  const cacheKey = `${path}:${file.lastModified}`;
  const url = objectUrlCache.get(cacheKey) ?? URL.createObjectURL(file);
  objectUrlCache.set(cacheKey, url);
  return url;
}

export async function writeTemporaryClip(video: Blob): Promise<TemporaryClip> {
  const absolutePath = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}.mp4`;
  await writeFile(absolutePath, video);
  return {absolutePath, sizeBytes: video.size};
}

export const fileStore: FileStore = {
  getAbsolutePath,

  async resolveUri(path) {
    const file = await ignoreNotFound(readFile(getAbsolutePath(path)));
    return file && getObjectUrl(path, file);
  },

  async getFreeBytes() {
    const {quota = 0, usage = 0} = await navigator.storage.estimate();
    return quota - usage;
  },

  async createDirectory(path) {
    await openDirectory(getAbsolutePath(path), {create: true});
  },

  async listDirectory(path) {
    const directory = await ignoreNotFound(
      openDirectory(getAbsolutePath(path)),
    );
    const names = [];
    for await (const name of directory?.keys() ?? []) {
      names.push(name);
    }
    return names;
  },

  async readText(path) {
    const file = await readFile(getAbsolutePath(path));
    return file.text();
  },

  writeText: (path, text) => writeFile(getAbsolutePath(path), text),

  async removePath(path) {
    await ignoreNotFound(removeEntry(getAbsolutePath(path)));
  },

  async moveTemporaryFile(absolutePath, path) {
    await writeFile(getAbsolutePath(path), await readFile(absolutePath));
    await removeEntry(absolutePath);
  },

  async clearTemporaryFiles() {
    await ignoreNotFound(removeEntry(TEMPORARY_DIRECTORY));
  },
};
