import { startTestServer } from '../../dev/testing/serverHarness.js';

const SUBMITTER_COUNT = 100;
const TIMEOUT_MS = 180_000;

let server;
let form;

beforeEach(async () => {
  server = await startTestServer();
  form = await server.publishForm({ isPublic: true });
});
afterEach(() => server.stop());

function createMembers() {
  return Promise.all(Array.from({ length: SUBMITTER_COUNT }, () => server.createMember()));
}

async function createAnonymousRespondents() {
  const { headers } = await server.createAnonymousCaller(form);
  return Array.from({ length: SUBMITTER_COUNT }, (_, index) => ({
    headers: { ...headers, 'X-Forwarded-For': `192.0.2.${index}` },
  }));
}

/** Sends the same request twice concurrently, and once more after both are answered. */
async function submitWithDuplicates(caller, responseId) {
  const sendRequest = () =>
    server.submitResponse(caller, form, { note: responseId }, { responseId }).expect(200);
  await Promise.all([sendRequest(), sendRequest()]);
  await sendRequest();
}

test.each([
  ['members', createMembers],
  ['anonymous respondents', createAnonymousRespondents],
])(
  '100 concurrent %s with duplicate retries store exactly 100 responses',
  async (_description, createCallers) => {
    const callers = await createCallers();
    const responseIds = callers.map((_, index) => `draft-${100 + index}`);

    await Promise.all(
      callers.map((caller, index) => submitWithDuplicates(caller, responseIds[index])),
    );

    const { docs } = await server.context.firestore.collection('responses').get();
    expect(docs.map(response => response.get('title'))).toEqual(responseIds);
  },
  TIMEOUT_MS,
);
