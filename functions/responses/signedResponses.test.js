import { startTestServer } from '../../dev/testing/serverHarness.js';
import { createMediaClient } from '../../dev/testing/serverUploads.js';
import { buildSignature } from '../../dev/testing/signatures.js';

const SIGNED_VALUES = { tenant: 'Luca Rossi' };

let server;
let submitWithSignature;

beforeEach(async () => {
  server = await startTestServer();
  const member = await server.createMember();
  const form = await server.publishForm({
    fields: [
      { id: 'tenant', type: 'text' },
      { id: 'signature', type: 'signature' },
      { id: 'remarks', type: 'text' },
    ],
  });
  const upload = { draftId: 'signed', fieldType: 'signature', mime: 'image/png' };
  const file = await createMediaClient(server, member).uploadFile(upload);
  const signature = [{ id: 'a', ...buildSignature(form, SIGNED_VALUES, 'signature'), ...file }];
  submitWithSignature = values =>
    server.submitResponse(member, form, { ...values, signature }, { responseId: 'signed' });
});
afterEach(() => server.stop());

test('an answer that changed after it was signed is refused', async () => {
  const { body } = await submitWithSignature({ tenant: 'Mia Steiner' }).expect(422);

  expect(body.error.details.errors).toMatchObject([{ code: 'signatureOutdated' }]);
});

test('an answer after the signature may be added later', async () => {
  const { status } = await submitWithSignature({ ...SIGNED_VALUES, remarks: 'Keys follow' });

  expect(status).toBe(200);
});
