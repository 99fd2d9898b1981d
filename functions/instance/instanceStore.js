import { LANGUAGES } from '@constata/core';
import { z } from 'zod';
import { HttpError } from '../http/HttpError.js';
import { parseInput } from '../http/validation.js';
import { SCHEMA_VERSION } from '../storage/documents.js';

const SETTINGS_PATH = 'instance/settings';

const settingsSchema = z.object({
  name: z.string('is required').trim().min(1).max(100),
  languages: z.array(z.enum(LANGUAGES)).min(1).default(LANGUAGES),
  requires2fa: z.boolean().default(false),
  isDemo: z.boolean().default(false),
});

/** Returns `{ name, languages, requires2fa, isDemo }`, or null before the first configuration. */
export async function findInstanceSettings({ firestore }) {
  const snapshot = await firestore.doc(SETTINGS_PATH).get();
  return snapshot.exists ? settingsSchema.parse(snapshot.data()) : null;
}

export async function getInstanceSettings(context) {
  const settings = await findInstanceSettings(context);
  if (!settings) {
    throw new HttpError(404, 'instanceNotConfigured', 'The instance has not been configured');
  }
  return settings;
}

/** Applies `changes` and returns the resulting settings. The first call must give `name`. */
export function updateInstanceSettings({ firestore }, changes) {
  const reference = firestore.doc(SETTINGS_PATH);
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    const settings = parseInput(settingsSchema, { ...snapshot.data(), ...changes });
    transaction.set(reference, { schemaVersion: SCHEMA_VERSION, ...settings });
    return settings;
  });
}
