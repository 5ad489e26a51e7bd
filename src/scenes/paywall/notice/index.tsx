import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import type {BillingNotice} from 'scenes/shared/billingNotices';
import {layout, type ColorName} from 'theme';

import {styles} from './styles';

const ICONS: Record<BillingNotice, {name: IconName; color: ColorName}> = {
  offline: {name: 'wifi-off', color: 'accentText'},
  unreachable: {name: 'cloud-off-outline', color: 'accentText'},
  pending: {name: 'clock-outline', color: 'bestScoreColor'},
  cancelled: {name: 'information-outline', color: 'contentSecondary'},
  refused: {name: 'credit-card-off-outline', color: 'accentText'},
  nothingToRestore: {name: 'information-outline', color: 'contentSecondary'},
  restoreCancelled: {name: 'information-outline', color: 'contentSecondary'},
  restoreRefused: {name: 'alert-circle-outline', color: 'accentText'},
};

interface Props {
  notice: BillingNotice;
  /** Sets the notice apart from the price terms below it. */
  isFilled: boolean;
  onRetry(): void;
}

export function Notice({notice, isFilled, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const title = t(`paywall.notice.${notice}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[styles.notice, isFilled && styles.filled]}>
      <Icon {...ICONS[notice]} size={28} />
      <View role="alert" accessible style={layout.shrink}>
        <Text variant="controlLabel">{title}</Text>
        <Text variant="captionText" color="contentSecondary">
          {t(`paywall.notice.${notice}.detail`)}
        </Text>
      </View>
      {notice === 'unreachable' && (
        <IconButton
          icon="refresh"
          label={t('common.retry')}
          backgroundColor="controlFill"
          onPress={onRetry}
        />
      )}
    </View>
  );
}
