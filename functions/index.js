import { onInit } from 'firebase-functions/core';
import { onRequest } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { createApp } from './app.js';
import { REGION } from './config.js';
import { createContextFromEnvironment } from './context.js';
import { deleteExpiredData as runCleanup } from './deleteExpiredData.js';

let context;
let app;

// The Firebase CLI imports this module without the environment variables to list its functions.
onInit(() => {
  context = createContextFromEnvironment(process.env, { logError });
  app = createApp(context);
});

export const api = onRequest(
  {
    region: REGION,
    invoker: 'public',
    // The lookup indexes and two reports with 500 photos together exceed 1 GiB.
    memory: '2GiB',
    concurrency: 40,
    maxInstances: 20,
    timeoutSeconds: 300,
    preserveExternalChanges: true,
  },
  (request, response) => app(request, response),
);

export const deleteExpiredData = onSchedule(
  { region: REGION, schedule: 'every 60 minutes', memory: '512MiB', timeoutSeconds: 540 },
  () => runCleanup(context),
);
