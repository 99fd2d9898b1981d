import { z } from 'zod';

const objectType = { schema: z.looseObject({}), format: value => JSON.stringify(value) };

export const swissValueTypes = {
  address: objectType,
  company: objectType,
  iban: objectType,
  link: objectType,
};
