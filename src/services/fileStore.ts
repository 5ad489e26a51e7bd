/**
 * Private storage that is excluded from backups. A `path` is relative to its
 * root, because iOS moves the app's container on update.
 */
export interface FileStore {
  /** Returns the path that `ClipDecoder` opens. */
  getAbsolutePath(path: string): string;
  /** Returns a URI for `Image` and `Video`, or null when the file is missing. */
  resolveUri(path: string): Promise<string | null>;
  getFreeBytes(): Promise<number>;
  /** Creates missing parent directories too. */
  createDirectory(path: string): Promise<void>;
  /** Returns the names of a directory's entries; none when it is missing. */
  listDirectory(path: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Moves a `TemporaryClip` into private storage. */
  moveTemporaryFile(absolutePath: string, path: string): Promise<void>;
  /** Removes every file that the picker and the camera have left behind. */
  clearTemporaryFiles(): Promise<void>;
}
