import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { radius, spacing, tints } from './tokens';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props) {
  return (
    <Column style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      {text && (
        <Text color="muted" centered>
          {text}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: spacing.xl },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: radius.pill,
    backgroundColor: tints.muted,
  },
});
