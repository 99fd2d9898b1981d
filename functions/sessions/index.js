import { randomUUID } from 'node:crypto';
import { guestNameSchema, normalizeSessionCode } from '@constata/core';
import { Router } from 'express';
import { z } from 'zod';
import { getFillableForm } from '../forms/formAccess.js';
import { assertCallerAllowed, identifyCaller, requireCaller } from '../http/callers.js';
import { idSchema, parseInput } from '../http/validation.js';
import { listReceiptHolders } from './participantReceipts.js';
import { joinSessionAsGuest, joinSessionAsMember, removeParticipant } from './participants.js';
import { findSession, getSessionStatus } from './sessionAccess.js';
import {
  assertCallerIsHost,
  completeSession,
  deleteExpiredSessions,
  discardSession,
  endSession,
  getJoinedSession,
  startSession,
} from './sessionStore.js';

const startSchema = z.object({
  draftId: idSchema,
  formId: idSchema,
  formVersion: z.int().positive(),
});
const memberJoinSchema = z.object({ code: z.string().max(64).transform(normalizeSessionCode) });
const guestJoinSchema = memberJoinSchema.extend({
  displayName: guestNameSchema,
  guestKey: z.string().min(32).max(128).default(randomUUID),
});
const paramsSchema = z.object({ sessionId: idSchema, participantId: idSchema.optional() });

function createRouter(context) {
  const requireMember = requireCaller(context, ['member']);
  const requireParticipant = requireCaller(context, ['member', 'guest']);

  // A phone derives the offset of its logical clock from `serverTime`.
  function buildReply({ session, ...credentials }) {
    const { id, code, formId, formVersion, hostUserId } = session;
    const describeParticipants = participants =>
      participants?.map(({ joinedAt, ...participant }) => participant);
    return {
      session: {
        id,
        code,
        formId,
        formVersion,
        hostUserId,
        status: getSessionStatus(context, session),
        expiresAt: session.expiresAt.toDate(),
        participants: describeParticipants(session.participants),
        formerParticipants: describeParticipants(session.formerParticipants),
        receiptHolders: session.receiptHolders,
      },
      serverTime: context.getNow(),
      ...credentials,
    };
  }

  function getRequestedSession({ caller, params }) {
    return getJoinedSession(context, caller, parseInput(paramsSchema, params).sessionId);
  }

  async function joinSession(request) {
    const clientKey = context.getClientKey(request);
    if (!request.get('Authorization')) {
      const input = parseInput(guestJoinSchema, request.body);
      return joinSessionAsGuest(context, { ...input, clientKey });
    }
    const member = await identifyCaller(context, request);
    await assertCallerAllowed(context, member, ['member']);
    const { code } = parseInput(memberJoinSchema, request.body);
    return joinSessionAsMember(context, { member, code, clientKey });
  }

  const router = Router();

  router.post('/sessions', requireMember, async ({ caller, body }, response) => {
    const input = parseInput(startSchema, body);
    const form = await getFillableForm(context, caller, input);
    const session = await startSession(context, { host: caller, draftId: input.draftId, form });
    const receiptHolders = await listReceiptHolders(context, session.id);
    response.json(buildReply({ session: { ...session, receiptHolders } }));
  });

  router.post('/sessions/join', async (request, response) => {
    response.json(buildReply(await joinSession(request)));
  });

  router.get('/sessions/:sessionId', requireParticipant, async (request, response) => {
    response.json(buildReply({ session: await getRequestedSession(request) }));
  });

  router.post('/sessions/:sessionId/end', requireMember, async (request, response) => {
    const session = await getRequestedSession(request);
    assertCallerIsHost(request.caller, session);
    await endSession(context, session);
    response.json({});
  });

  router.delete('/sessions/:sessionId', requireMember, async (request, response) => {
    const session = await getRequestedSession(request);
    assertCallerIsHost(request.caller, session);
    await discardSession(context, session);
    response.json({});
  });

  const participantPath = '/sessions/:sessionId/participants/:participantId';
  router.delete(participantPath, requireParticipant, async (request, response) => {
    const session = await getRequestedSession(request);
    const { participantId } = request.params;
    const isRemoved = participantId !== request.caller.id;
    if (isRemoved) {
      assertCallerIsHost(request.caller, session);
    }
    // A host who leaves on a second phone keeps hosting on the first.
    if (participantId !== session.hostUserId) {
      await removeParticipant(context, session.id, { participantId, isRemoved });
    }
    response.json({});
  });

  return router;
}

export const sessionResource = {
  createRouter,
  deleteExpiredData: deleteExpiredSessions,

  async verifyResponse(context, { caller, sessionId }) {
    const session = sessionId && (await findSession(context, sessionId));
    if (session) {
      assertCallerIsHost(caller, session);
    }
  },

  async onResponseStored(context, { caller, responseId, sessionId }) {
    const session = sessionId && (await findSession(context, sessionId));
    if (session?.hostUserId === caller.id) {
      await completeSession(context, session, responseId);
    }
  },
};
