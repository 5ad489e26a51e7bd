import type {ClipPicker} from 'services/clipPicker';

import type {FakeFileStore} from './fakeFileStore';

export interface FakeClipPicker extends ClipPicker {
  /** Sets the size of the clips picked from now on; null cancels the picker. */
  setNextClip(sizeBytes: number | null): void;
}

export function createFakeClipPicker(fileStore: FakeFileStore): FakeClipPicker {
  let nextSizeBytes: number | null | undefined;
  return {
    pickClip: async () =>
      nextSizeBytes === null
        ? null
        : fileStore.createTemporaryClip(nextSizeBytes),
    setNextClip(sizeBytes) {
      nextSizeBytes = sizeBytes;
    },
  };
}
