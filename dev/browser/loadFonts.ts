import type {AssetId} from 'services/assetResolver';

import {getAssetUrl} from './assetResolver';

const FONT_ASSET_BY_FAMILY: Record<string, AssetId> = {
  'Nunito-SemiBold': require('../../src/assets/fonts/Nunito-SemiBold.ttf'),
  'Nunito-Bold': require('../../src/assets/fonts/Nunito-Bold.ttf'),
  'Nunito-ExtraBold': require('../../src/assets/fonts/Nunito-ExtraBold.ttf'),
  'Nunito-Black': require('../../src/assets/fonts/Nunito-Black.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

/** Loads the fonts that the native projects link. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_ASSET_BY_FAMILY).map(async ([family, asset]) => {
      const font = new FontFace(family, `url("${getAssetUrl(asset)}")`);
      document.fonts.add(await font.load());
    }),
  );
}
