import {getAssetByID} from 'react-native-web/dist/modules/AssetRegistry';

import type {AssetId, AssetResolver} from 'services/assetResolver';

import {writeFile} from './opfs';

export function getAssetUrl(asset: AssetId): string {
  const {httpServerLocation, name, type} = getAssetByID(asset);
  return `${httpServerLocation}/${name}.${type}`;
}

export async function fetchAsset(asset: AssetId): Promise<Blob> {
  const response = await fetch(getAssetUrl(asset));
  if (!response.ok) {
    throw new Error(`GET ${response.url} returned status ${response.status}`);
  }
  return response.blob();
}

export const assetResolver: AssetResolver = {
  getVideoUri: getAssetUrl,

  async resolveFilePath(asset) {
    const {name, type} = getAssetByID(asset);
    const absolutePath = `/assets/${name}.${type}`;
    await writeFile(absolutePath, await fetchAsset(asset));
    return absolutePath;
  },
};
