import { Router } from 'express';
import { z } from 'zod';
import { requireCaller } from '../http/callers.js';
import { idSchema, parseInput } from '../http/validation.js';
import { getListVersions } from '../lists/listStore.js';
import { getReadableForm, listReadableForms } from './formAccess.js';

const versionRequestSchema = z.object({
  formId: idSchema,
  formVersion: z.coerce.number().int().positive(),
  sessionId: idSchema.optional(),
});

function buildCatalogEntry({ id, version, title, updatedAt, isPublic }) {
  return { id, version, title, updatedAt, isPublic };
}

function createRouter(context) {
  const router = Router();
  const requireAnyCaller = requireCaller(context, ['member', 'guest', 'anonymous']);

  router.get('/forms', requireAnyCaller, async (request, response) => {
    const forms = await listReadableForms(context, request.caller);
    const listIds = [...new Set(forms.flatMap(form => form.listIds))];
    response.json({
      forms: forms.map(buildCatalogEntry),
      lists: await getListVersions(context, listIds),
    });
  });

  router.get(
    '/forms/:formId/versions/:formVersion',
    requireAnyCaller,
    async (request, response) => {
      const input = parseInput(versionRequestSchema, { ...request.query, ...request.params });
      response.json(await getReadableForm(context, request.caller, input));
    },
  );

  return router;
}

export const formResource = { createRouter };
