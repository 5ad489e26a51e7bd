declare module 'react-native-web/dist/modules/AssetRegistry' {
  export function getAssetByID(asset: number): {
    httpServerLocation: string;
    name: string;
    type: string;
  };
}
