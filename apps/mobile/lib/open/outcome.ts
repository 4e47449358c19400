import type { CommandResult, ModuleReport } from '@liftbar/protocol';
import type { NoAccess } from '../credentials/check';
import type { RadioFailure } from '../radio/links';

export type Answer =
  | { kind: 'accepted'; report: ModuleReport }
  | { kind: 'refused'; status: CommandResult['status']; report?: ModuleReport }
  /** The link was lost after a frame went out, and the retry settled nothing. */
  | { kind: 'unknown' }
  | NoAccess
  | RadioFailure;

export type Outcome = Answer & {
  /** A frame went out and no signed result came back: the module may have acted. */
  inDoubt: boolean;
};
