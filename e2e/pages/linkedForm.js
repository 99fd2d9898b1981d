import { randomUUID } from 'node:crypto';
import { submitResponse } from '../../functions/responses/submitResponse.js';

/** Publishes a form to link to, with one response of `member` for each of `titles`. */
export async function publishLinkedForm({ serverContext, publishForm, member, titles }) {
  const form = await publishForm({
    title: { en: 'Building record' },
    fields: [{ id: 'name', type: 'text' }],
    titleFieldId: 'name',
  });
  for (const name of titles) {
    await submitResponse(serverContext, [], {
      caller: { ...member, type: 'member' },
      input: {
        responseId: randomUUID(),
        formId: form.id,
        formVersion: form.version,
        values: { name },
        sessionId: null,
      },
    });
  }
  return form;
}
