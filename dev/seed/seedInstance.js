import { publishForm } from '../../functions/forms/formStore.js';
import {
  findInstanceSettings,
  updateInstanceSettings,
} from '../../functions/instance/instanceStore.js';
import { saveReferenceList } from '../../functions/lists/listStore.js';
import { createPublicLink } from '../../functions/publicLinks/publicLinkStore.js';
import { PUBLIC_FORM_TOKEN } from '../localInstance.js';
import { seedForms, seedReferenceLists } from './forms/index.js';
import { seedMembers, seedTestLogins } from './seedMembers.js';
import { seedReferenceData } from './seedReferenceData.js';

export const LOCAL_SETTINGS = { name: 'Alpina Immobilien AG', isDemo: true, requires2fa: false };

/** Writes the demo content and returns the public link. Repeating it changes nothing. */
export async function seedDemoInstance(context) {
  const settings = await findInstanceSettings(context);
  if (!settings?.isDemo) {
    const { projectId } = context.config.firebaseConfig;
    throw new Error(`Project "${projectId}" is not configured as a demo instance (isDemo)`);
  }

  await seedMembers(context);
  await seedReferenceData(context);
  for (const list of seedReferenceLists) {
    await saveReferenceList(context, list);
  }
  for (const form of seedForms) {
    await publishForm(context, form);
  }
  const publicForm = seedForms.find(form => form.isPublic);
  return createPublicLink(context, { formId: publicForm.id, token: PUBLIC_FORM_TOKEN });
}

/** Configures the emulators' instance and adds the test logins to the demo content. */
export async function seedLocalInstance(context) {
  await updateInstanceSettings(context, LOCAL_SETTINGS);
  await seedDemoInstance(context);
  await seedTestLogins(context);
}
