import { Router } from 'express';
import { z } from 'zod';
import { listReadableForms } from '../forms/formAccess.js';
import { requireCaller } from '../http/callers.js';
import { HttpError } from '../http/HttpError.js';
import { idSchema, parseInput } from '../http/validation.js';
import { decompressJson } from '../storage/compressedJson.js';
import { readCompressedList } from './listStore.js';

const listRequestSchema = z.object({ listId: idSchema, sessionId: idSchema.optional() });

function createRouter(context) {
  const requireAnyCaller = requireCaller(context, ['member', 'guest', 'anonymous']);

  return Router().get('/lists/:listId', requireAnyCaller, async (request, response) => {
    const input = { ...request.query, ...request.params };
    const { listId, sessionId } = parseInput(listRequestSchema, input);
    const forms = await listReadableForms(context, request.caller, sessionId);
    if (!forms.some(form => form.listIds.includes(listId))) {
      throw new HttpError(403, 'forbidden', `No form of the caller uses list "${listId}"`);
    }
    const compressedList = await readCompressedList(context, listId);
    if (request.acceptsEncodings('gzip')) {
      response.type('json').set('Content-Encoding', 'gzip').send(compressedList);
    } else {
      response.json(await decompressJson(compressedList));
    }
  });
}

export const listResource = { createRouter };
