import { LIMITS } from '@constata/core';
import { createFakeMediaContent } from '../../dev/fakes/media/fakeMediaContent.js';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { createMediaClient, describeContent } from '../../dev/testing/serverUploads.js';

let server;
let member;

beforeAll(async () => {
  server = await startTestServer();
  member = await server.createMember();
});
afterAll(() => server.stop());

test('a voice note of exactly the size limit is accepted', async () => {
  const file = describeContent(createFakeMediaContent('audio/mp4'), 'audio/mp4');

  await createMediaClient(server, member)
    .startUpload({ ...file, fieldType: 'voice', bytes: LIMITS.voiceBytes })
    .expect(200);
});

test.each([
  ['video', LIMITS.videoDurationMs, 'video/mp4', {}],
  ['voice', LIMITS.voiceDurationMs, 'audio/mp4', { waveform: [] }],
])('a %s file may last %i ms and no longer', async (fieldType, limitMs, mime, properties) => {
  const draftId = `${fieldType}-draft`;
  const form = await server.publishForm({ fields: [{ id: 'clips', type: fieldType }] });
  const file = await createMediaClient(server, member).uploadFile({ draftId, fieldType, mime });
  function submitClip(durationMs) {
    const clips = [{ id: 'clip1', sortIndex: 0, ...file, ...properties, durationMs }];
    return server.submitResponse(member, form, { clips }, { responseId: draftId });
  }

  await submitClip(limitMs + 1).expect(422);
  await submitClip(limitMs).expect(200);
});
