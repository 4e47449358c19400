import { AppState } from 'react-native';
import type { Ports } from '../ports';

/** iOS's `inactive`, under a prompt or Control Centre, still counts as in front. */
export const watchForeground: Ports['watchForeground'] = (listener) => {
  listener(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) =>
    listener(state !== 'background')
  );
};
