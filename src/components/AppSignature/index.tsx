import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {CaptionedTitle} from 'components/CaptionedTitle';
import {Logo} from 'components/Logo';

import {styles} from './styles';

/** A Settings test compares this with package.json. */
const APP_VERSION = '1.0.0';

interface Props {
  style: StyleProp<ViewStyle>;
}

export function AppSignature({style}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={[styles.signature, style]}>
      <Logo size={40} />
      <CaptionedTitle
        title={`${t('common.appName')} ${APP_VERSION}`}
        caption={t('common.clipsStayPrivate')}
      />
    </View>
  );
}
