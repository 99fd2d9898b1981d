import { z } from 'zod';

export const REGION = 'europe-west6';

const environmentSchema = z.object({
  GCLOUD_PROJECT: z.string().min(1),
  BASE_URL: z
    .string()
    .regex(/^https:\/\/[\w.:-]+\/api\/?$/, 'must be https://<host>/api')
    .optional(),
  WEB_API_KEY: z.string().min(1),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(1),
});

/** Returns the deployment settings in `environment`. docs/operation.md describes each variable. */
export function readConfig(environment) {
  const { data: variables, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(error)}`);
  }
  const projectId = variables.GCLOUD_PROJECT;
  const baseUrl = variables.BASE_URL ?? `https://${REGION}-${projectId}.cloudfunctions.net/api`;
  return {
    baseUrl: baseUrl.replace(/\/$/, ''),
    firebaseConfig: { projectId, apiKey: variables.WEB_API_KEY },
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
  };
}

/** Returns the workspace address that members enter in the app. */
export function getInstanceHost({ config }) {
  return new URL(config.baseUrl).host;
}
