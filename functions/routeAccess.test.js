import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { startTestServer } from '../dev/testing/serverHarness.js';
import { createMediaClient } from '../dev/testing/serverUploads.js';
import { AUTHORIZATION_QUERY } from '../dev/testing/signInDriver.js';
import { saveReferenceList } from './lists/listStore.js';
import { RESOURCES } from './resources.js';

// The member with access calls last, because some of their requests end or delete the target.
const CALLER_NAMES = ['nobody', 'publicToken', 'guest', 'memberWithoutAccess', 'memberWithAccess'];

/** The status that each route gives the callers in `CALLER_NAMES`; see `createScenario`. */
const STATUSES_BY_ROUTE = {
  'GET /instance': [200, 200, 200, 200, 200],
  'GET /fonts/inter-:weight.ttf': [200, 200, 200, 200, 200],
  'GET /public/:publicToken': [200, 200, 200, 200, 200],
  'GET /join/:code': [200, 200, 200, 200, 200],

  // No token replaces the password, code or link that these need, and the instance is no demo.
  'GET /sign-in': [200, 200, 200, 200, 200],
  'POST /sign-in': [400, 400, 400, 400, 400],
  'POST /sign-in/token': [400, 400, 400, 400, 400],
  'GET /sign-in/demo-accounts': [403, 403, 403, 403, 403],
  'POST /sign-in/demo': [403, 403, 403, 403, 403],
  'GET /set-password': [410, 410, 410, 410, 410],
  'POST /set-password': [410, 410, 410, 410, 410],
  'GET /set-second-factor': [410, 410, 410, 410, 410],
  'POST /set-second-factor': [410, 410, 410, 410, 410],

  'GET /forms': [401, 200, 200, 200, 200],
  'GET /forms/:formId/versions/:formVersion': [401, 403, 200, 403, 200],
  'GET /lists/:listId': [401, 403, 200, 403, 200],
  'PUT /responses/:draftId': [401, 403, 403, 403, 200],

  'GET /responses': [401, 403, 403, 200, 200],
  'GET /responses/:responseId': [401, 403, 403, 404, 200],
  'POST /responses/:responseId/reports/:language': [401, 403, 403, 404, 200],
  'GET /responses/:responseId/reports/:language': [401, 403, 403, 404, 200],
  // No token replaces a receipt token.
  'GET /receipt': [401, 401, 401, 401, 401],
  'POST /receipt/reports/:language': [401, 401, 401, 401, 401],
  'GET /receipt/reports/:language': [401, 401, 401, 401, 401],

  'GET /lookups/addresses': [401, 200, 200, 200, 200],
  'GET /lookups/companies': [401, 200, 200, 200, 200],
  'GET /lookups/banks': [401, 200, 200, 200, 200],
  'GET /lookups/responses': [401, 403, 403, 200, 200],

  'POST /media': [401, 403, 200, 403, 200],
  'POST /media/check': [401, 200, 200, 200, 200],
  'PUT /media/:remoteKey/chunks/:chunkIndex': [401, 404, 404, 404, 200],
  'POST /media/:remoteKey/complete': [401, 404, 404, 404, 200],
  'GET /media/:remoteKey': [401, 403, 404, 404, 200],

  'POST /sessions': [401, 403, 403, 403, 200],
  'POST /sessions/join': [200, 200, 403, 200, 200],
  'GET /sessions/:sessionId': [401, 403, 200, 404, 200],
  'POST /sessions/:sessionId/end': [401, 403, 403, 404, 200],
  'DELETE /sessions/:sessionId': [401, 403, 403, 404, 200],
  'DELETE /sessions/:sessionId/participants/:participantId': [401, 403, 403, 404, 200],
};

const STORED_ANSWER = 'Seefeldstrasse 41';
const PHOTO = { width: 4, height: 3, channels: 3, background: 'gray' };

let server;
let form;
let publicToken;
let memberWithoutAccess;
let memberWithAccess;
let photoContent;
let photoFile;

beforeAll(async () => {
  server = await startTestServer();
  await saveReferenceList(server.context, { id: 'floors', items: [{ id: 'oak', label: 'Oak' }] });
  form = await server.publishForm({
    visibleToRoles: ['inspector'],
    fields: [
      { id: 'address', type: 'text' },
      { id: 'floor', type: 'reflist', listId: 'floors' },
      { id: 'photos', type: 'photo' },
    ],
  });
  publicToken = await server.createAnonymousCaller(await server.publishForm({ isPublic: true }));
  memberWithoutAccess = await server.createMember();
  memberWithAccess = await server.createMember({ roles: ['inspector'] });

  photoContent = await sharp({ create: PHOTO }).jpeg().toBuffer();
  const mediaClient = createMediaClient(server, memberWithAccess);
  photoFile = await mediaClient.uploadFile({ draftId: 'stored', content: photoContent });
  const values = {
    address: STORED_ANSWER,
    photos: [{ id: 'a', width: 4, height: 3, ...photoFile }],
  };
  await server.submitResponse(memberWithAccess, form, values, { responseId: 'stored' }).expect(200);
});
afterAll(() => server.stop());

/**
 * Only `memberWithAccess` has the role for `form`. They have submitted a response with a photo to
 * it, and host a new session on it, which the guest has joined. The public token opens another form.
 * `input` names all of that, and is sent as the path parameters, query and body of every request.
 */
async function createScenario() {
  const draft = { draftId: randomUUID(), formId: form.id, formVersion: form.version };
  const { body } = await server.request.post('/sessions').set(memberWithAccess.headers).send(draft);
  const { id: sessionId, code } = body.session;
  const guest = await server.createGuest(sessionId);
  const otherGuest = await server.createGuest(sessionId);

  return {
    callers: { nobody: { headers: {} }, publicToken, guest, memberWithoutAccess, memberWithAccess },
    input: {
      ...AUTHORIZATION_QUERY,
      ...draft,
      ...photoFile,
      attachments: [photoFile],
      base64: photoContent.toString('base64'),
      chunkIndex: 0,
      code,
      displayName: 'Mia Steiner',
      fieldType: 'photo',
      listId: 'floors',
      memberId: memberWithAccess.id,
      participantId: otherGuest.id,
      publicToken: publicToken.token,
      responseId: 'stored',
      sessionId,
      values: {},
      weight: 400,
    },
  };
}

async function callAsEveryCaller(route) {
  const { callers, input } = await createScenario();
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_match, name) => input[name]);
  const replies = [];
  for (const callerName of CALLER_NAMES) {
    const request = server.request[method.toLowerCase()](path).set(callers[callerName].headers);
    replies.push(await request.query(input).send(method === 'GET' ? undefined : input));
  }
  return replies;
}

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`)
      : listRoutes(handle),
  );
}

test('the table has every route of the API', () => {
  const routes = RESOURCES.filter(({ createRouter }) => createRouter).flatMap(resource =>
    listRoutes(resource.createRouter(server.context, RESOURCES)),
  );

  expect(Object.keys(STATUSES_BY_ROUTE).sort()).toEqual(routes.sort());
});

test.each(Object.entries(STATUSES_BY_ROUTE))('%s answers %j', async (route, expectedStatuses) => {
  const replies = await callAsEveryCaller(route);

  expect(replies.map(reply => reply.status)).toEqual(expectedStatuses);
});

test.each(['GET /responses', 'GET /lookups/responses'])(
  '%s lists a response only to its reader',
  async route => {
    const replies = await callAsEveryCaller(route);

    const readerNames = CALLER_NAMES.filter((_, index) =>
      replies[index].text.includes(STORED_ANSWER),
    );
    expect(readerNames).toEqual(['memberWithAccess']);
  },
);
