import { gates, type Database } from '@liftbar/db';
import { isActiveGate } from '@liftbar/server/gates/rows';
import type { MailCatcher } from '@liftbar/stand-ins/mail-catcher';
import { Router } from 'express';
import type { ModuleYard } from './module-yard';
import type { PanelState } from './panel-state';

const MAIL_SHOWN = 6;
// With auto-close off, the simulated drive lowers its arm by itself.
const DRIVE_CLOSES_SEC = 6;

export const panelRoutes = (
  db: Database,
  yard: ModuleYard,
  { inbox }: MailCatcher
) =>
  Router()
    .get('/', async (_request, response) => {
      const paired = await db.select().from(gates).where(isActiveGate);
      response.json({
        modules: yard.units.map(({ moduleId, setupCode, flash, pulses }) => ({
          moduleId,
          setupCode,
          gateName: paired.find((gate) => gate.moduleId === moduleId)?.name,
          claimed: flash.claimed,
          pulses: pulses.length,
          armUp:
            Date.now() - (pulses.at(-1)?.at ?? 0) <
            1000 * (flash.settings.autoCloseSec || DRIVE_CLOSES_SEC),
        })),
        mail: inbox
          .slice(-MAIL_SHOWN)
          .reverse()
          .map(({ recipients, subject = '' }) => ({
            to: recipients.join(),
            subject,
          })),
      } satisfies PanelState);
    })
    .post('/modules', async (_request, response) => {
      await yard.add();
      response.sendStatus(204);
    })
    .post('/modules/:id/reset', async (request, response) => {
      const unit = yard.find(request.params.id);
      unit.pressResetButton();
      await yard.save(unit);
      response.sendStatus(204);
    });
