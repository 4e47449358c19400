import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Column } from './layout';
import { spacing, tints } from './tokens';

export function Skeleton({ cards = 3 }: { cards?: number }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View style={styles.line} />
          <View style={[styles.line, styles.short]} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: {
    width: '70%',
    height: spacing.lg,
    borderRadius: spacing.xs,
    backgroundColor: tints.muted,
  },
  short: { width: '35%' },
});
