import { Router } from 'express';
import { z } from 'zod';
import { REDIRECT_URI } from './grants.js';
import {
  openEnrolmentLink,
  openPasswordLink,
  submitEnrolmentLink,
  submitPasswordLink,
} from './linkSteps.js';
import { sendResult } from './sendResult.js';
import { SIGN_IN_STEPS } from './signInSteps.js';
import { MAX_INPUT_LENGTH } from './templates.js';

const authorizationSchema = z.object({
  redirect_uri: z.literal(REDIRECT_URI),
  state: z.string().min(1).max(MAX_INPUT_LENGTH),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

// A missing or malformed field is read as empty, which each step refuses with its own message.
const inputSchema = z.string().max(MAX_INPUT_LENGTH).catch('');
const fieldsSchema = z.object({
  step: z.enum(Object.keys(SIGN_IN_STEPS)).catch('password'),
  token: inputSchema,
  email: inputSchema,
  password: inputSchema,
  passwordConfirmation: inputSchema,
  code: inputSchema,
});

function readFields({ query, body }) {
  return fieldsSchema.parse({ token: query.token, ...body });
}

/** Returns the app's request in `query`, or null unless it has PKCE and the app's redirect URI. */
function readAuthorization(query) {
  const { data } = authorizationSchema.safeParse(query);
  return data ? { state: data.state, codeChallenge: data.code_challenge } : null;
}

/** The HTML pages. Each form posts to the URL of its page, so the query reaches every step. */
export function createPageRouter(context) {
  const serveSignInStep = runStep => async (request, response) => {
    const authorization = readAuthorization(request.query);
    const clientKey = context.getClientKey(request);
    const result = authorization
      ? await runStep({ ...readFields(request), authorization, clientKey })
      : { page: 'invalidRequest', status: 400 };
    await sendResult(context, response, result);
  };

  const serveLinkStep = runStep => async (request, response) => {
    await sendResult(context, response, await runStep(context, readFields(request)));
  };

  const openSignIn = () => ({ page: 'password' });
  const submitSignIn = input => SIGN_IN_STEPS[input.step](context, input);

  return Router()
    .get('/sign-in', serveSignInStep(openSignIn))
    .post('/sign-in', serveSignInStep(submitSignIn))
    .get('/set-password', serveLinkStep(openPasswordLink))
    .post('/set-password', serveLinkStep(submitPasswordLink))
    .get('/set-second-factor', serveLinkStep(openEnrolmentLink))
    .post('/set-second-factor', serveLinkStep(submitEnrolmentLink));
}
