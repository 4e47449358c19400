import {
  memberPatchSchema,
  memberQuerySchema,
  newMemberSchema,
} from '@liftbar/types';
import { Router } from 'express';
import type { Context } from '../context';
import { idParam, jsonBody, parseInput } from '../http/input';
import { changeSite, viewSite, visitOf } from '../sites/scope';
import { changeMember, removeMember } from './change';
import { inviteMember } from './invite';
import { listMembers } from './list';

export const memberRoutes = (context: Context, sendInvitations: () => void) =>
  Router()
    .get('/:id/members', async (request, response) => {
      const query = parseInput(memberQuerySchema, request.query);
      const scope = await viewSite(context, visitOf(request, response));
      response.json(await listMembers(scope, query));
    })
    .post('/:id/members', jsonBody, async (request, response) => {
      const fields = parseInput(newMemberSchema, request.body);
      const member = await changeSite(
        context,
        visitOf(request, response),
        (scope) => inviteMember(scope, fields)
      );
      response.status(201).json(member);
      sendInvitations();
    })
    .patch('/:id/members/:memberId', jsonBody, async (request, response) => {
      const memberId = idParam(request, 'memberId');
      const patch = parseInput(memberPatchSchema, request.body);
      response.json(
        await changeSite(context, visitOf(request, response), (scope) =>
          changeMember(scope, memberId, patch)
        )
      );
    })
    .delete('/:id/members/:memberId', async (request, response) => {
      const memberId = idParam(request, 'memberId');
      await changeSite(context, visitOf(request, response), (scope) =>
        removeMember(scope, memberId)
      );
      response.sendStatus(204);
    });
