import { describeError } from './describe-error';

/** Runs an entry point. A failure is a plain message and exit code 1. */
export function runCommand(command: () => Promise<void>) {
  command().catch((error: unknown) => {
    console.error(describeError(error).message);
    process.exit(1);
  });
}
