import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';
import { colors, spacing } from './tokens';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, onClose, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const paddingVertical = spacing.md + Math.max(top, bottom);
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={[styles.center, { paddingVertical }]}
      >
        <Card>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </Card>
      </ScrollView>
    </Modal>
  );
}

export interface Question {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: () => void;
  harmless?: boolean;
}

export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  onConfirm,
  harmless,
  onClose,
}: Question & Pick<Props, 'onClose'>) {
  const { t } = useTranslation();
  function confirm() {
    onClose();
    onConfirm();
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <Text color="muted">{text}</Text>
      <Button
        variant={harmless ? 'primary' : 'destructive'}
        label={confirmLabel}
        onPress={confirm}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  center: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: spacing.md,
  },
});
