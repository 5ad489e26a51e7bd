import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Modal, Portal} from 'react-native-paper';

import {Panel} from 'components/Panel';
import {PrimaryButton} from 'components/PrimaryButton';
import {SecondaryButton} from 'components/SecondaryButton';
import {Text} from 'components/Text';
import {layout} from 'theme';

import {styles} from './styles';

interface Props {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  dismissLabel?: string;
  /** When false, a tap outside the dialog and Android's back button do not call `onDismiss`. */
  isDismissable?: boolean;
  onConfirm(): void;
  onDismiss(): void;
}

export function ConfirmationDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  dismissLabel,
  isDismissable = true,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Portal>
      <Modal
        visible={isVisible}
        dismissable={isDismissable}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.modal}>
        <Panel
          role="alertdialog"
          aria-label={title}
          isPadded={false}
          style={layout.shrink}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            <Text role="heading" variant="messageTitle" align="center">
              {title}
            </Text>
            <Text
              variant="bodyLarge"
              color="contentSecondary"
              align="center"
              style={styles.message}>
              {message}
            </Text>
            <PrimaryButton isCompact label={confirmLabel} onPress={onConfirm} />
            <SecondaryButton
              isCompact
              label={dismissLabel ?? t('common.cancel')}
              onPress={onDismiss}
            />
          </ScrollView>
        </Panel>
      </Modal>
    </Portal>
  );
}
