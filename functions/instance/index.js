import { Router } from 'express';
import { getInstanceSettings } from './instanceStore.js';

function createRouter(context) {
  return Router().get('/instance', async (_request, response) => {
    const settings = await getInstanceSettings(context);
    response.json({ ...settings, firebaseConfig: context.config.firebaseConfig });
  });
}

export const instanceResource = { createRouter };
