import { requireRight } from '@liftbar/access';
import { t } from '@liftbar/i18n';
import { IMPORT_COLUMNS, IMPORT_MAX_BYTES } from '@liftbar/types';
import express, { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { parseInput, readBody } from '../http/input';
import { changeSite, viewSite, visitOf } from '../sites/scope';
import { importList, previewList } from './import-list';

// The byte order mark makes Excel read, and save, the file as UTF-8.
const TEMPLATE = `\uFEFF${IMPORT_COLUMNS.join(',')}\r\n`;

const csvBody = readBody(
  express.raw({ type: 'text/csv', limit: IMPORT_MAX_BYTES }),
  t('importProblem.tooLarge')
);
const fileSchema = z.instanceof(Buffer, { error: t('importProblem.notCsv') });
// Strict, because a misspelt dryRun must not commit.
const querySchema = z.strictObject({ dryRun: z.stringbool().optional() });

export const importRoutes = (context: Context, sendInvitations: () => void) =>
  Router()
    .get('/:id/template', async (request, response) => {
      const { actor, now } = await viewSite(
        context,
        visitOf(request, response)
      );
      requireRight(actor, 'manageMembers', now);
      response.attachment('liftbar-members.csv').send(TEMPLATE);
    })
    .post('/:id/import', csvBody, async (request, response) => {
      const visit = visitOf(request, response);
      const file = parseInput(fileSchema, request.body);
      if (parseInput(querySchema, request.query, 'query').dryRun) {
        response.json(await previewList(await viewSite(context, visit), file));
        return;
      }
      response.json(
        await changeSite(context, visit, (scope) => importList(scope, file))
      );
      sendInvitations();
    });
