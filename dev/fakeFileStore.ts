import type {TemporaryClip} from 'services/clipPicker';
import type {FileStore} from 'services/fileStore';
import type {ImageEncoder} from 'services/imageEncoder';

const ROOT_PREFIX = '/private/';
const DEFAULT_FREE_BYTES = 32_000_000_000;
const DEFAULT_CLIP_BYTES = 8_000_000;

export interface FakeFileStore extends FileStore {
  /** File contents by relative path. */
  files: Map<string, string>;
  directories: Set<string>;
  /** Absolute paths of the files that the picker and the camera have left. */
  temporaryFiles: Set<string>;
  setFreeBytes(freeBytes: number): void;
  createTemporaryClip(sizeBytes?: number, extension?: string): TemporaryClip;
}

function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}

/** Like a real file system, it rejects a write into a missing directory or with 0 free bytes. */
export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, string>();
  const directories = new Set<string>();
  const temporaryFiles = new Set<string>();
  let freeBytes = DEFAULT_FREE_BYTES;
  let clipCount = 0;

  function writeFile(path: string, content: string): void {
    if (!directories.has(getParentPath(path))) {
      throw new Error(`ENOENT: parent directory of ${path} is missing`);
    }
    if (freeBytes === 0) {
      files.set(path, '');
      throw new Error(`ENOSPC: no space left for ${path}`);
    }
    files.set(path, content);
  }

  return {
    files,
    directories,
    temporaryFiles,
    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
    createTemporaryClip(sizeBytes = DEFAULT_CLIP_BYTES, extension = '.mp4') {
      clipCount += 1;
      const absolutePath = `/temporary/clip-${clipCount}${extension}`;
      temporaryFiles.add(absolutePath);
      return {absolutePath, sizeBytes};
    },
    getAbsolutePath: path => ROOT_PREFIX + path,
    resolveUri: async path =>
      files.has(path) ? `file://${ROOT_PREFIX}${path}` : null,
    getFreeBytes: async () => freeBytes,
    async createDirectory(path) {
      for (let parent = path; parent !== ''; parent = getParentPath(parent)) {
        directories.add(parent);
      }
    },
    listDirectory: async path =>
      [...directories, ...files.keys()]
        .filter(entryPath => getParentPath(entryPath) === path)
        .map(entryPath => entryPath.slice(path.length + 1)),
    async readText(path) {
      const content = files.get(path);
      if (content === undefined) {
        throw new Error(`ENOENT: ${path} is missing`);
      }
      return content;
    },
    writeText: async (path, text) => writeFile(path, text),
    async removePath(path) {
      for (const entryPath of [...files.keys(), ...directories]) {
        if (entryPath === path || entryPath.startsWith(`${path}/`)) {
          files.delete(entryPath);
          directories.delete(entryPath);
        }
      }
    },
    async moveTemporaryFile(absolutePath, path) {
      writeFile(path, 'video');
      temporaryFiles.delete(absolutePath);
    },
    clearTemporaryFiles: async () => temporaryFiles.clear(),
  };
}

export function createFakeImageEncoder(fileStore: FileStore): ImageEncoder {
  return {
    writeJpeg: (_, absolutePath) =>
      fileStore.writeText(absolutePath.slice(ROOT_PREFIX.length), 'jpeg'),
  };
}
