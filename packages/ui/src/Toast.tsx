import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Hint, Text } from './Text';
import { colors, radius, shadows, spacing } from './tokens';

const ICONS = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'close-circle',
} as const;

export interface Notice {
  tone: keyof typeof ICONS;
  title: string;
  detail?: string;
}

export function showToast(notice: Notice) {
  const words = [notice.title, notice.detail].filter(Boolean).join('. ');
  Toast.show({
    type: 'notice',
    props: notice,
    visibilityTime: 2500 + 50 * words.length,
  });
  AccessibilityInfo.announceForAccessibility(words);
}

const config = {
  notice: ({
    isVisible,
    props: { tone, title, detail },
  }: ToastConfigParams<Notice>) =>
    isVisible && (
      <Row
        role="status"
        gap="md"
        style={[styles.toast, { backgroundColor: colors[tone] }]}
      >
        <Icon name={ICONS[tone]} color="onColor" size={28} />
        <Column gap="xs" fill>
          <Text variant="heading" color="onColor">
            {title}
          </Text>
          {detail && <Hint color="onColor">{detail}</Hint>}
        </Column>
      </Row>
    ),
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast config={config} topOffset={top + spacing.sm} swipeable={false} />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '94%',
    padding: spacing.lg,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
