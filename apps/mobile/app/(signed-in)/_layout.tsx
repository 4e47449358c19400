import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AccountProvider } from '../../components/shell/AccountProvider';
import { headerOptions } from '../../components/shell/header-options';
import { useRuntime } from '../../lib/session/hooks';

export const unstable_settings = { anchor: '(tabs)' };

const TITLES = {
  import: 'listImport.title',
  'sites/new': 'sites.newTitle',
  'sites/[siteId]/index': 'siteHome.title',
  'sites/[siteId]/activity': 'activity.title',
  'sites/[siteId]/gates/new': 'addGate.title',
  'sites/[siteId]/gates/[gateId]': 'gateSettings.title',
  'sites/[siteId]/guests/index': 'guests.title',
  'sites/[siteId]/guests/new': 'guests.newTitle',
  'sites/[siteId]/members/index': 'members.title',
  'sites/[siteId]/members/new': 'members.newTitle',
  'sites/[siteId]/members/[memberId]': 'members.editTitle',
} as const;

export default function SignedInLayout() {
  const { t } = useTranslation();
  const { signedIn } = useStore(useRuntime().store);
  if (!signedIn) return null;
  return (
    <AccountProvider key={signedIn.account.id} signedIn={signedIn}>
      <Stack
        screenOptions={{ ...headerOptions, headerBackTitle: t('common.back') }}
      >
        <Stack.Screen
          name="(tabs)"
          options={{ headerShown: false, title: t('sites.title') }}
        />
        {Object.entries(TITLES).map(([name, title]) => (
          <Stack.Screen key={name} name={name} options={{ title: t(title) }} />
        ))}
      </Stack>
    </AccountProvider>
  );
}
