import type {ClipPicker} from 'services/clipPicker';

import {writeTemporaryClip} from './fileStore';

function pickVideoFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'video/*';
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const clipPicker: ClipPicker = {
  async pickClip() {
    const file = await pickVideoFile();
    return file ? writeTemporaryClip(file) : null;
  },
};
