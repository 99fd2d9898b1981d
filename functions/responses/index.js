import { Router } from 'express';
import { z } from 'zod';
import { identifyCaller } from '../http/callers.js';
import { idSchema, parseInput } from '../http/validation.js';
import { submitResponse } from './submitResponse.js';

const submissionSchema = z.object({
  responseId: idSchema,
  formId: idSchema,
  formVersion: z.int().positive(),
  values: z.record(z.string(), z.unknown()),
  sessionId: idSchema.nullable().default(null),
});

function createRouter(context, resources) {
  return Router().put('/responses/:draftId', async (request, response) => {
    const caller = await identifyCaller(context, request);
    const responseId = request.params.draftId;
    const input = parseInput(submissionSchema, { ...request.body, responseId });
    const clientKey = context.getClientKey(request);
    response.json(await submitResponse(context, resources, { caller, clientKey, input }));
  });
}

export const responseResource = { createRouter };
