import { validateCompanyUid } from '@constata/core';

export async function listCases({ readVectors }) {
  const { cases } = await readVectors('uid_cases.json');

  return cases.map(({ input, expectedValid }) => ({
    name: input,
    actual: validateCompanyUid(input).isValid,
    expected: expectedValid,
  }));
}
