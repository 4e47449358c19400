import { createContext, useContext, type Context } from 'react';
import { useStore, type ExtractState } from 'zustand';
import type { Phone } from '../phone';
import type { Runtime, SignedIn } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);
export const SignedInContext = createContext<SignedIn | null>(null);

function useProvided<Value>(context: Context<Value | null>) {
  const value = useContext(context);
  if (!value) throw new Error('This hook was used outside its provider');
  return value;
}

export const useRuntime = () => useProvided(RuntimeContext);
export const useSignedIn = () => useProvided(SignedInContext);

export const usePhoneState = <Key extends keyof ExtractState<Phone['store']>>(
  key: Key
) => useStore(useRuntime().phone.store, (state) => state[key]);
