import { i18n } from '@liftbar/i18n';
import { fontFiles, ToastHost } from '@liftbar/ui';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { QuestionHost } from './Questions';

/** Fonts, strings and overlays. The splash screen stays until they are ready. */
export function Frame({
  waiting,
  children,
}: {
  waiting?: boolean;
  children: ReactNode;
}) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const ready = !waiting && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <StatusBar style="dark" />
          {children}
          <QuestionHost />
          <ToastHost />
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
