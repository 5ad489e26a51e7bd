/** What `require()` returns for a bundled file. */
export type AssetId = number;

export interface AssetResolver {
  /** Returns the `source.uri` under which react-native-video plays a bundled video. */
  getVideoUri(asset: AssetId): string | AssetId;
  /** Returns an absolute path from which `ClipDecoder` can read a bundled file. */
  resolveFilePath(asset: AssetId): Promise<string>;
}
