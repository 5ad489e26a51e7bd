// Path-based access to the origin private file system (OPFS).

function splitPath(absolutePath: string): [parentPath: string, name: string] {
  const separatorIndex = absolutePath.lastIndexOf('/');
  return [
    absolutePath.slice(0, separatorIndex),
    absolutePath.slice(separatorIndex + 1),
  ];
}

/** Resolves to null when `operation` rejects because an entry is missing. */
export async function ignoreNotFound<T>(
  operation: Promise<T>,
): Promise<T | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') {
      return null;
    }
    throw error;
  }
}

export async function openDirectory(
  absolutePath: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of absolutePath.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

async function openFile(
  absolutePath: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const [parentPath, name] = splitPath(absolutePath);
  const directory = await openDirectory(parentPath, options);
  return directory.getFileHandle(name, options);
}

export async function readFile(absolutePath: string): Promise<File> {
  const handle = await openFile(absolutePath);
  return handle.getFile();
}

/** Creates missing parent directories too. */
export async function writeFile(
  absolutePath: string,
  content: Blob | string,
): Promise<void> {
  const handle = await openFile(absolutePath, {create: true});
  const stream = await handle.createWritable();
  await stream.write(content);
  await stream.close();
}

export async function removeEntry(absolutePath: string): Promise<void> {
  const [parentPath, name] = splitPath(absolutePath);
  const directory = await openDirectory(parentPath);
  await directory.removeEntry(name, {recursive: true});
}
