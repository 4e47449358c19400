import { useFocusEffect } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { usePhoneState, useRuntime } from '../session/hooks';

export function useBluetooth() {
  const { phone } = useRuntime();
  const foreground = usePhoneState('foreground');
  // iOS mounts the screens even when it starts the app for the background task.
  useEffect(() => {
    if (foreground) phone.watchBluetooth();
  }, [phone, foreground]);
  const status = usePhoneState('bluetooth');
  return {
    status,
    problem: status === 'ready' || status === 'checking' ? null : status,
  };
}

/** The shared scanner, kept running while the calling screen is in view. */
export function useScanner() {
  const { scanner } = useRuntime().phone;
  useFocusEffect(scanner.hold);
  return scanner.store;
}

export const useSignal = (moduleId: string) =>
  useStore(useScanner(), ({ nearby, settled, fault }) => {
    if (nearby[moduleId]) return 'inRange';
    if (fault) return 'notScanning';
    return settled ? 'outOfRange' : 'searching';
  });
