import type { Context } from '../context';
import { describeError } from '../describe-error';

/** Runs a task now, on a timer and when woken, one run at a time. */
export function startJob(
  context: Context,
  task: (context: Context, stopping: AbortSignal) => Promise<void>,
  everyMs: number
) {
  const stopping = new AbortController();
  let runs = Promise.resolve();
  let queued = false;

  async function run() {
    queued = false;
    try {
      await task(context, stopping.signal);
    } catch (error) {
      context.log.error(
        { job: task.name, error: describeError(error) },
        'job failed'
      );
    }
  }

  function wake() {
    if (!queued) runs = runs.then(run);
    queued = true;
  }

  const timer = setInterval(wake, everyMs);
  wake();
  return {
    wake,
    stop() {
      clearInterval(timer);
      stopping.abort();
      return runs;
    },
  };
}
