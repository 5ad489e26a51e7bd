import {
  CachesDirectoryPath,
  copyFileRes,
  downloadFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {Image} from 'react-native';

import type {AssetResolver} from 'services/assetResolver';

import {convertUriToPath, isFileUri} from './files';

const ASSET_DIRECTORY = `${CachesDirectoryPath}/assets`;
const HTTP_STATUS_OK = 200;

/** Keeps the file extension, from which AVFoundation infers the container format. */
async function downloadFromMetro(url: string): Promise<string> {
  const [location] = decodeURIComponent(url).split('?platform=');
  const fileName = location.slice(location.lastIndexOf('/') + 1);
  const toFile = `${ASSET_DIRECTORY}/${fileName}`;
  const {statusCode} = await downloadFile({fromUrl: url, toFile}).promise;
  if (statusCode !== HTTP_STATUS_OK) {
    throw new Error(`Metro answered ${url} with status ${statusCode}`);
  }
  return toFile;
}

async function extractRawResource(resourceName: string): Promise<string> {
  const absolutePath = `${ASSET_DIRECTORY}/${resourceName}`;
  // copyFileRes requires an extension; any but an image's selects `res/raw`.
  await copyFileRes(`${resourceName}.raw`, absolutePath);
  return absolutePath;
}

export const assetResolver: AssetResolver = {
  getVideoUri: asset => asset,

  // An asset is a file in an iOS release build, a raw resource in an Android
  // release build and a Metro URL in a debug build. Each call copies anew, so
  // neither an app update nor a purged cache leaves a wrong file.
  async resolveFilePath(asset) {
    const {uri} = Image.resolveAssetSource(asset);
    if (isFileUri(uri)) {
      return convertUriToPath(uri);
    }
    await mkdir(ASSET_DIRECTORY);
    return /^https?:/.test(uri)
      ? downloadFromMetro(uri)
      : extractRawResource(uri);
  },
};
