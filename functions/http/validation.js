import { z } from 'zod';
import { HttpError } from './HttpError.js';

/** An id that is safe as a Firestore document id: no `/`, and not the reserved `__name__` form. */
export const idSchema = z.string().regex(/^(?!__.*__$)[A-Za-z0-9_-]{1,64}$/);

/** Returns `input` (a request's body, query or params) as parsed by `schema`, or throws a 400. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) {
    const issues = error.issues.map(({ path, message }) => ({ path: path.join('.'), message }));
    throw new HttpError(400, 'invalidRequest', 'Invalid input', { issues });
  }
  return data;
}
