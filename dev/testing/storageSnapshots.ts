import {createFakeServices, type FakeServices} from '../fakeServices';

/** Returns the services that a launch would find after a kill at this moment. */
export function copyStorage(services: FakeServices): FakeServices {
  const {fileStore, keyValueStorage} = services;
  const copy = createFakeServices();
  const {files, directories, temporaryFiles} = copy.fileStore;
  keyValueStorage.items.forEach((value, key) =>
    copy.keyValueStorage.items.set(key, value),
  );
  fileStore.files.forEach((content, path) => files.set(path, content));
  fileStore.directories.forEach(path => directories.add(path));
  fileStore.temporaryFiles.forEach(path => temporaryFiles.add(path));
  return copy;
}

/**
 * Runs `operation` and returns every state in which a kill could leave storage:
 * before each change of one key, file or directory, midway through each file
 * write, and at the end.
 */
export async function captureStorageSnapshots(
  services: FakeServices,
  operation: () => Promise<unknown>,
): Promise<FakeServices[]> {
  const snapshots: FakeServices[] = [];
  function takeSnapshot(): FakeServices {
    const snapshot = copyStorage(services);
    snapshots.push(snapshot);
    return snapshot;
  }
  function addSnapshotStep<Args extends unknown[], Result>(
    mutate: (...args: Args) => Result,
  ): (...args: Args) => Result {
    return (...args) => {
      takeSnapshot();
      return mutate(...args);
    };
  }

  const {items} = services.keyValueStorage;
  const {files, directories, temporaryFiles} = services.fileStore;
  for (const collection of [items, files, directories, temporaryFiles]) {
    collection.delete = addSnapshotStep(collection.delete.bind(collection));
  }
  items.set = addSnapshotStep(items.set.bind(items));
  directories.add = addSnapshotStep(directories.add.bind(directories));
  const setFile = files.set.bind(files);
  files.set = addSnapshotStep((path, content) => {
    // A clip is moved by a rename, which is atomic.
    if (!path.includes('/clip.')) {
      const truncatedContent = content.slice(0, content.length / 2);
      takeSnapshot().fileStore.files.set(path, truncatedContent);
    }
    return setFile(path, content);
  });

  await operation();
  return [...snapshots, copyStorage(services)];
}
