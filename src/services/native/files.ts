import {exists, unlink} from '@dr.pogodin/react-native-fs';

const FILE_URI_PREFIX = 'file://';

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_URI_PREFIX);
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_URI_PREFIX.length));
}

export function convertPathToUri(absolutePath: string): string {
  const segments = absolutePath.split('/').map(encodeURIComponent);
  return FILE_URI_PREFIX + segments.join('/');
}

export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}
