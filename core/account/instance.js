import { z } from 'zod';

/** The reply of `GET /instance`. A host that answers anything else is not an instance. */
export const instanceSchema = z.object({
  name: z.string().min(1),
  languages: z.array(z.string()),
  requires2fa: z.boolean(),
  isDemo: z.boolean(),
  firebaseConfig: z.looseObject({ apiKey: z.string().min(1), projectId: z.string().min(1) }),
});

/** A demo account has no second factor, so an instance that requires one offers none. */
export function offersDemoSignIn({ isDemo, requires2fa }) {
  return isDemo && !requires2fa;
}
