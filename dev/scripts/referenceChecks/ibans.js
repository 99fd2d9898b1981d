import { validateIban } from '@constata/core';

export async function listCases({ readVectors }) {
  const { cases, divergentCases } = await readVectors('iban_cases.json');
  const { countries } = await readVectors('iban_countries.json');

  const validityCases = [...cases, ...divergentCases].map(({ input, specRuleValid }) => ({
    name: input,
    actual: validateIban(input).isValid,
    expected: specRuleValid,
  }));
  const countryCases = Object.values(countries).map(({ name, length, example }) => {
    const { isValid, expectedLength } = validateIban(example);
    return {
      name,
      actual: { isValid, expectedLength },
      expected: { isValid: true, expectedLength: length },
    };
  });
  return [...validityCases, ...countryCases];
}
