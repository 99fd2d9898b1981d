import { readConfig } from './config.js';

const environment = { GCLOUD_PROJECT: 'alpina-forms', WEB_API_KEY: 'key' };

test("baseUrl defaults to the function's own host in Zurich", () => {
  expect(readConfig(environment).baseUrl).toBe(
    'https://europe-west6-alpina-forms.cloudfunctions.net/api',
  );
});

test('BASE_URL may end with a slash', () => {
  const { baseUrl } = readConfig({ ...environment, BASE_URL: 'https://forms.example/api/' });

  expect(baseUrl).toBe('https://forms.example/api');
});

test.each(['https://forms.example', 'http://forms.example/api'])(
  'BASE_URL %s is refused, because the app could not open its links',
  BASE_URL => {
    expect(() => readConfig({ ...environment, BASE_URL })).toThrow('https://<host>/api');
  },
);

test('a missing variable is named', () => {
  expect(() => readConfig({ GCLOUD_PROJECT: 'alpina-forms' })).toThrow('WEB_API_KEY');
});
