import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Ports } from '../ports';
import { runtimeOf } from '../session/runtime';

const TASK = 'liftbar-refresh';
// Android's default of 24 h would let a credential run out first.
const EVERY_MINUTES = 60;

/** Call this as the bundle loads: the system may start the app for the task alone. */
export function scheduleBackgroundRefresh(ports: Ports) {
  defineTask(TASK, async () => {
    const signedIn = await runtimeOf(ports).ready();
    await signedIn?.sync();
    return signedIn?.access.store.getState().error
      ? BackgroundTaskResult.Failed
      : BackgroundTaskResult.Success;
  });
  // Best effort: the system, or the person, may forbid background work.
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(() => {});
}
