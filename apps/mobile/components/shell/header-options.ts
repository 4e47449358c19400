import { colors, typography } from '@liftbar/ui';

const { fontFamily, fontSize } = typography.heading;

export const headerOptions = {
  headerTitleAlign: 'center',
  headerShadowVisible: false,
  headerStyle: { backgroundColor: colors.background },
  headerTintColor: colors.text,
  headerTitleStyle: { fontFamily, fontSize },
} as const;
