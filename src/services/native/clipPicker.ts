import {launchImageLibrary} from 'react-native-image-picker';

import type {ClipPicker} from 'services/clipPicker';

import {convertUriToPath} from './files';

export const clipPicker: ClipPicker = {
  async pickClip() {
    const response = await launchImageLibrary({
      mediaType: 'video',
      // The default lets iOS transcode HEVC, which can take minutes.
      assetRepresentationMode: 'current',
    });
    if (response.didCancel) {
      return null;
    }
    const {uri, fileSize} = response.assets?.[0] ?? {};
    // iOS returns its temporary directory when a download from iCloud fails.
    if (uri === undefined || uri.endsWith('/') || fileSize === undefined) {
      throw new Error(
        `launchImageLibrary returned no file: ${JSON.stringify(response)}`,
      );
    }
    return {absolutePath: convertUriToPath(uri), sizeBytes: fileSize};
  },
};
