import { colors, Icon, typography } from '@liftbar/ui';
import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { headerOptions } from '../../../components/shell/header-options';
import { useLanding } from '../../../lib/sites/use-landing';

const TAB_BAR_HEIGHT = 60;
const TABS = [
  { name: 'index', title: 'sites.title', icon: 'business' },
  { name: 'activity', title: 'activity.title', icon: 'time' },
  { name: 'settings', title: 'settings.title', icon: 'settings' },
] as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  useLanding();
  return (
    <Tabs
      screenOptions={{
        ...headerOptions,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.caption,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          borderTopColor: colors.border,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(title),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? 'primary' : 'muted'}
                size={24}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
