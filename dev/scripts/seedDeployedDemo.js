// Writes the demo content to the project in GCLOUD_PROJECT, if that is a demo instance.
import { createContextFromEnvironment } from '../../functions/context.js';
import { seedDemoInstance } from '../seed/seedInstance.js';

const publicLink = await seedDemoInstance(createContextFromEnvironment(process.env));
console.log(`The demo instance is seeded. Public form: ${publicLink.url}`);
