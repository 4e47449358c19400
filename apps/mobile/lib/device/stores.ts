import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { Ports } from '../ports';

// Readable by the background refresh, and never restored onto another phone.
const SECURE = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secrets: Ports['secrets'] = {
  get: (key) => SecureStore.getItemAsync(key, SECURE),
  set: (key, value) => SecureStore.setItemAsync(key, value, SECURE),
  remove: (key) => SecureStore.deleteItemAsync(key, SECURE),
};

export const storage: Ports['storage'] = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
};
