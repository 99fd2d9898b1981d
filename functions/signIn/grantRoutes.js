import { offersDemoSignIn } from '@constata/core';
import { Router } from 'express';
import { z } from 'zod';
import { HttpError } from '../http/HttpError.js';
import { idSchema, parseInput } from '../http/validation.js';
import { getInstanceSettings } from '../instance/instanceStore.js';
import { listDemoMembers } from '../members/memberStore.js';
import { createGrant, exchangeAuthorizationCode } from './grants.js';

const exchangeSchema = z.object({
  code: z.string(),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});
const demoSignInSchema = z.object({ memberId: idSchema });

async function listOfferedDemoMembers(context) {
  if (!offersDemoSignIn(await getInstanceSettings(context))) {
    throw new HttpError(403, 'demoSignInDisabled', 'The instance offers no demo sign-in');
  }
  return listDemoMembers(context);
}

/** The JSON routes that the app calls to obtain a custom token. */
export function createGrantRouter(context) {
  const router = Router();

  router.post('/sign-in/token', async (request, response) => {
    const exchange = parseInput(exchangeSchema, request.body);
    response.json(await exchangeAuthorizationCode(context, exchange));
  });

  router.get('/sign-in/demo-accounts', async (_request, response) => {
    const members = await listOfferedDemoMembers(context);
    const accounts = members.map(({ id, displayName, email }) => ({ id, displayName, email }));
    response.json({ accounts });
  });

  router.post('/sign-in/demo', async (request, response) => {
    const members = await listOfferedDemoMembers(context);
    const { memberId } = parseInput(demoSignInSchema, request.body);
    const member = members.find(({ id }) => id === memberId);
    if (!member) {
      throw new HttpError(404, 'notFound', `memberId ${memberId} is not a demo account`);
    }
    response.json(await createGrant(context, member, { hasSecondFactor: false }));
  });

  return router;
}
