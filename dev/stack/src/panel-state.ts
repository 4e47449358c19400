import type { Role } from '@liftbar/types';

export const demoLogin = (role: Role) => `${role}@liftbar.example`;

/** What the dev process tells the panel beside the app. */
export interface PanelState {
  modules: {
    moduleId: string;
    gateName?: string;
    setupCode: string;
    claimed: boolean;
    pulses: number;
    armUp: boolean;
  }[];
  /** Newest first. */
  mail: { to: string; subject: string }[];
}
