import { z } from 'zod';

export const locationValueTypes = {
  gps: { schema: z.looseObject({}), format: JSON.stringify },
  area: { schema: z.looseObject({}), format: JSON.stringify },
};
